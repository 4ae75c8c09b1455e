import { computeBackoffMs } from '../../utils/async'
import { dependsOn } from './operation'

const MAX_RETRY_DELAY_MS = 60_000
// After SKIP_THRESHOLD failures with these codes, the fault is presumed to be the operation's own.
const SERVER_FAILURE_CODES = ['server_error', 'timeout', 'upload_interrupted']
const SKIP_THRESHOLD = 3

/** Returns the retry state of an operation after one more transient failure with the error `code`. */
export function scheduleRetry({ attemptCount = 0, serverFailureCount = 0 } = {}, code, now) {
  return {
    code,
    attemptCount: attemptCount + 1,
    serverFailureCount: serverFailureCount + (SERVER_FAILURE_CODES.includes(code) ? 1 : 0),
    retryAt: now + computeBackoffMs(attemptCount + 1, MAX_RETRY_DELAY_MS),
  }
}

/** Returns `operations` with those first that have priority and wait for nothing. */
function orderByPriority(operations) {
  const isWaiting = (operation) =>
    operations.some((each) => each.sequence < operation.sequence && dependsOn(operation, each))
  const goesFirst = (operation) => operation.isPriority && !operation.failure && !isWaiting(operation)
  return [...operations.filter(goesFirst), ...operations.filter((operation) => !goesFirst(operation))]
}

/** Returns `{ operation }` to send now, or `{ retryAt }`, which is Infinity when no retry is scheduled. */
export function selectNextOperation(operations, retryById, now) {
  const blockedOperations = []
  let retryAt = Infinity
  for (const operation of orderByPriority(operations)) {
    // A visit is verified against the pin as it was at the save, so no change to its project passes a held one.
    if (blockedOperations.some(({ isHeld, projectId }) => isHeld && projectId === operation.recordId)) break
    const isBlocked =
      operation.failure ||
      operation.isHeld ||
      blockedOperations.some((earlier) => dependsOn(operation, earlier))
    if (!isBlocked) {
      const retry = retryById[operation.id]
      if (!retry || retry.retryAt <= now) return { operation }
      retryAt = Math.min(retryAt, retry.retryAt)
      if (retry.serverFailureCount < SKIP_THRESHOLD) break
    }
    blockedOperations.push(operation)
  }
  return { retryAt }
}
