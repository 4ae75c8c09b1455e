import { resolveWithin } from '../utils/async'

const FIX_TIMEOUT_MS = 15_000
// The server accepts a fix for two minutes after the save, so a later answer could not verify the visit.
const PERMISSION_TIMEOUT_MS = 120_000

async function readFix(location) {
  const isGranted = await resolveWithin(location.requestPermission(), PERMISSION_TIMEOUT_MS)
  return isGranted ? resolveWithin(location.getFix(), FIX_TIMEOUT_MS) : null
}

/** Reads the location once, and releases the held visit `visitId` with the fix, or without one. */
export async function releaseWithFix({ location, outbox }, visitId) {
  // The request rejects when location services are off. The server then reports `no_fix`.
  const fix = await readFix(location).catch(() => null)
  await outbox.release(visitId, fix)
}
