import { createOutboxHarness, installFakeTimers } from './outboxHarness'

const HIDE = { changes: { showToClient: false } }
const SHOW = { changes: { showToClient: true } }

let harness
let server

beforeEach(async () => {
  installFakeTimers()
  harness = await createOutboxHarness()
  server = harness.server
})

afterEach(() => jest.useRealTimers())

const createVisit = (options) =>
  harness.createVisit({ fields: { showToClient: true, date: '2027-01-10' }, ...options })

/** Lets only the next request through. */
async function sendOneRequest() {
  server.faults.push(null)
  await harness.advanceTime()
}

describe('hiding a visit', () => {
  it('creates an unsent visit hidden', async () => {
    harness.setOnline(false)
    const { id } = await createVisit({ photoCount: 1 })
    await harness.updateVisit(id, HIDE)

    await sendOneRequest()

    expect(server.recordById.get(id).showToClient).toBe(false)
  })

  it('hides a visit whose create lost its response', async () => {
    harness.setOnline(false)
    server.faults.push('lostResponse')
    const { id } = await createVisit()
    await harness.advanceTime()
    await harness.updateVisit(id, HIDE)

    harness.setOnline(true)
    await harness.advanceTime()

    expect(server.recordById.get(id).showToClient).toBe(false)
  })

  it.each(['refusal', 'serverError'])('passes a photo whose upload ends in a %s', async (fault) => {
    server.selectFault = ({ url }) => (url.endsWith('/media') ? fault : null)
    const { id } = await createVisit({ photoCount: 1 })
    await harness.advanceTime()

    await harness.updateVisit(id, HIDE)
    await harness.advanceTime()

    expect(server.recordById.get(id).showToClient).toBe(false)
  })

  it('is sent before earlier photos and edits', async () => {
    const { id } = await createVisit()
    await harness.advanceTime()
    harness.setOnline(false)
    await harness.updateVisit(id, { changes: { note: 'Private' }, addedPhotos: [await harness.takePhoto()] })
    await harness.updateVisit(id, HIDE)

    await sendOneRequest()

    expect(server.recordById.get(id)).toMatchObject({ note: 'Note', showToClient: false })
  })

  it('takes effect when a later delete is refused', async () => {
    const { id } = await createVisit()
    await harness.advanceTime()
    harness.setOnline(false)
    await harness.updateVisit(id, HIDE)
    await harness.deleteVisit(id)

    server.selectFault = ({ method }) => (method === 'DELETE' ? 'refusal' : null)
    await harness.advanceTime()

    expect(server.recordById.get(id).showToClient).toBe(false)
  })

  it('replaces the earlier changes of visibility', async () => {
    harness.setOnline(false)
    const { id } = await createVisit()

    for (const edit of [HIDE, SHOW, HIDE]) await harness.updateVisit(id, edit)

    expect(harness.listOperations().map(({ type }) => type)).toEqual(['create', 'update'])
  })

  it('is not reverted when the process is terminated before an earlier update is removed', async () => {
    const { id } = await createVisit()
    await harness.advanceTime()
    harness.setOnline(false)
    await harness.updateVisit(id, SHOW)
    jest.spyOn(harness.phone.storage, 'multiRemove').mockReturnValueOnce(new Promise(() => {}))
    harness.updateVisit(id, HIDE)
    await harness.advanceTime()

    harness.setOnline(true)
    await harness.restart()
    await harness.advanceTime()

    expect(server.recordById.get(id).showToClient).toBe(false)
  })

  it('is not reverted by an earlier update that it has passed', async () => {
    server.faults.push(null, 'refusal')
    const { id } = await createVisit({ photoCount: 1 })
    await harness.updateVisit(id, SHOW)
    await harness.updateVisit(id, HIDE)
    await harness.advanceTime()

    await harness.outbox.retry(harness.listOperations())
    await harness.advanceTime()

    expect(server.recordById.get(id).showToClient).toBe(false)
  })
})

describe('changing the date', () => {
  it('creates an unsent visit with the new date', async () => {
    harness.setOnline(false)
    const { id } = await createVisit()
    await harness.updateVisit(id, { changes: { date: '2027-01-09' } })

    await sendOneRequest()

    expect(server.recordById.get(id).date).toBe('2027-01-09')
  })

  it('sends no date that a later edit has replaced', async () => {
    harness.setOnline(false)
    const { id } = await createVisit()
    await harness.updateVisit(id, { changes: { date: '2027-01-09' } })
    await harness.updateVisit(id, { changes: { date: '2027-01-10' } })

    server.selectFault = ({ body }) => (body.date === '2027-01-09' ? 'dateRefusal' : null)
    await harness.advanceTime()

    expect(harness.listOperations()).toEqual([])
  })

  it('creates an unsent visit with its first date once the edit is discarded', async () => {
    harness.setOnline(false)
    const { id } = await createVisit()
    await harness.updateVisit(id, { changes: { date: '2027-01-09' } })
    await harness.outbox.discard(harness.listOperations().at(-1))

    await sendOneRequest()

    expect(server.recordById.get(id).date).toBe('2027-01-10')
  })

  it('sends the rest of an edit whose date was refused, once its form is saved', async () => {
    const { id } = await createVisit()
    await harness.advanceTime()
    server.selectFault = ({ body }) => (body.date ? 'dateRefusal' : null)
    await harness.updateVisit(id, { changes: { date: '2027-01-09', note: 'Slab cast' } })
    await harness.advanceTime()

    await harness.updateVisit(id, {})
    await harness.advanceTime()

    expect(server.recordById.get(id)).toMatchObject({ date: '2027-01-10', note: 'Slab cast' })
  })
})
