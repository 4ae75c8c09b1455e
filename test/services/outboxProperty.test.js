import * as fc from 'fast-check'
import { createOutboxHarness, installFakeTimers } from './outboxHarness'

const SEED = 20270110
const RUN_COUNT = 150

const faults = fc.array(
  fc.constantFrom(
    null,
    null,
    'offline',
    'lostResponse',
    'lostResponse',
    'serverError',
    'captivePortal',
    'unauthorized',
    'refusal',
  ),
  { maxLength: 40, size: 'max' },
)
const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      'create',
      'create',
      'edit',
      'edit',
      'toggleVisibility',
      'toggleVisibility',
      'addPhoto',
      'removePhoto',
      'delete',
      'restart',
      'retry',
      'wait',
    ),
    number: fc.nat(1000),
    // Lets the sender advance by an arbitrary amount, so that the next step interrupts it anywhere.
    microtaskCount: fc.nat(60),
  }),
  { maxLength: 30, size: 'max' },
)

/** Applies one step to the phone, and to `expectedVisits`: what the user believes is saved. */
async function applyStep(harness, expectedVisits, { action, number }) {
  const visit = expectedVisits[number % expectedVisits.length]
  if (action === 'restart') return harness.restart()
  if (action === 'retry') return harness.outbox.retry(harness.listOperations())
  if (action === 'wait') return harness.advanceTime(number * 10)
  if (action === 'create' || !visit) {
    const { id, photos } = await harness.createVisit({
      note: 'New',
      fields: { showToClient: true },
      photoCount: number % 3,
    })
    return expectedVisits.push({
      id,
      note: 'New',
      showToClient: true,
      photoIds: photos.map((photo) => photo.id),
    })
  }
  if (action === 'edit') {
    visit.note = `Edit ${number}`
    return harness.updateVisit(visit.id, { changes: { note: visit.note } })
  }
  if (action === 'toggleVisibility') {
    visit.showToClient = !visit.showToClient
    return harness.updateVisit(visit.id, { changes: { showToClient: visit.showToClient } })
  }
  if (action === 'addPhoto') {
    const photo = await harness.takePhoto()
    visit.photoIds.push(photo.id)
    return harness.updateVisit(visit.id, { addedPhotos: [photo] })
  }
  if (action === 'removePhoto')
    return harness.updateVisit(visit.id, { removedPhotoIds: visit.photoIds.splice(0, 1) })
  expectedVisits.splice(expectedVisits.indexOf(visit), 1)
  return harness.deleteVisit(visit.id)
}

function listServerVisits({ recordById, photoById }) {
  const listPhotoIds = (id) =>
    [...photoById.values()].filter(({ parentId }) => parentId === id).map((photo) => photo.id)
  return [...recordById.values()].map(({ id, note, showToClient }) => ({
    id,
    note,
    showToClient,
    photoIds: listPhotoIds(id),
  }))
}

const sortVisits = (visits) =>
  visits
    .map((visit) => ({ ...visit, photoIds: [...visit.photoIds].sort() }))
    .sort((first, second) => first.id.localeCompare(second.id))

beforeEach(installFakeTimers)
afterEach(() => jest.useRealTimers())

it('loses and duplicates no record or photo under any mix of restarts, lost responses and refusals', async () => {
  const property = fc.asyncProperty(steps, faults, async (chosenSteps, chosenFaults) => {
    jest.clearAllTimers()
    const harness = await createOutboxHarness()
    const expectedVisits = []
    harness.server.faults.push(...chosenFaults)

    for (const step of chosenSteps) {
      await applyStep(harness, expectedVisits, step)
      for (let index = 0; index < step.microtaskCount; index += 1) await null
    }
    harness.server.faults.length = 0
    await harness.restart()
    await harness.outbox.retry(harness.listOperations())
    await harness.advanceTime(60_000)

    expect(harness.listOperations()).toEqual([])
    expect(sortVisits(listServerVisits(harness.server))).toEqual(sortVisits(expectedVisits))
  })

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT })
})
