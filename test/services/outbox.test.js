import { PROJECT_ID, createOutboxHarness, installFakeTimers } from './outboxHarness'

let harness
let server

beforeEach(async () => {
  installFakeTimers()
  harness = await createOutboxHarness()
  server = harness.server
})

afterEach(() => jest.useRealTimers())

const listNotes = () => [...server.recordById.values()].map(({ note }) => note)
const listFailureCodes = () => harness.listOperations().map(({ failure }) => failure?.code)

describe('sending', () => {
  it('writes once when a response is lost, and sends later writes', async () => {
    server.faults.push('lostResponse')

    await harness.createVisit({ note: 'First' })
    await harness.createVisit({ note: 'Second' })
    await harness.advanceTime()

    expect(listNotes()).toEqual(['First', 'Second'])
    expect(harness.listOperations()).toEqual([])
  })

  it('sends each of 50 visits once when reconnect, foreground and Retry fire together', async () => {
    harness.setOnline(false)
    for (let index = 0; index < 50; index += 1) await harness.createVisit()
    await harness.advanceTime(0)
    harness.setOnline(true)
    server.requestCount = 0

    harness.outbox.retryPending()
    harness.outbox.retryPending()
    harness.outbox.retry(harness.listOperations())
    await harness.advanceTime()

    expect([server.recordById.size, server.requestCount]).toEqual([50, 50])
  })

  it('keeps a visit and its photos through a 500, a captive portal and a 401, until the next sign-in', async () => {
    server.faults.push('serverError', 'captivePortal', 'unauthorized')
    await harness.createVisit({ photoCount: 2 })
    await harness.advanceTime()
    expect([server.recordById.size, harness.listOperations().length]).toEqual([0, 3])

    await harness.restart()
    await harness.advanceTime()

    expect([server.recordById.size, server.photoById.size]).toEqual([1, 2])
  })

  it('keeps the order while the network is down', async () => {
    server.faults.push(...Array(5).fill('offline'))

    await harness.createVisit({ note: 'First' })
    await harness.createVisit({ note: 'Second' })
    await harness.advanceTime()

    expect(listNotes()).toEqual(['First', 'Second'])
  })

  it('lets independent work pass an operation after its third server error', async () => {
    server.selectFault = ({ body }) => (body.note === 'Poison' ? 'serverError' : null)

    await harness.createVisit({ note: 'Poison', photoCount: 1 })
    await harness.createVisit({ note: 'Independent' })
    await harness.advanceTime()

    expect(listNotes()).toEqual(['Independent'])
    expect(listFailureCodes()).toEqual([undefined, undefined])
  })

  it('sends nothing of one member for another', async () => {
    harness.setOnline(false)
    await harness.createVisit()
    await harness.advanceTime()

    await harness.restart('another-member')
    harness.setOnline(true)
    await harness.advanceTime()

    expect([server.recordById.size, harness.listOperations().length]).toEqual([0, 0])
  })
})

describe('files', () => {
  it('lets independent work pass an upload whose socket the server keeps closing', async () => {
    server.selectFault = ({ url }) => (url.endsWith('/media') ? 'offline' : null)

    await harness.createVisit({ note: 'First', photoCount: 1 })
    await harness.createVisit({ note: 'Second' })
    await harness.advanceTime()

    expect(listNotes()).toEqual(['First', 'Second'])
    expect(harness.listOperations()).toMatchObject([{ type: 'addPhoto' }])
  })

  it('names a missing photo file and syncs the other visits', async () => {
    harness.setOnline(false)
    const { photos } = await harness.createVisit({ photoCount: 1 })
    await harness.createVisit({ photoCount: 1 })
    await harness.createVisit({ photoCount: 1 })
    harness.phone.files.contentByName.delete(photos[0].localName)

    harness.setOnline(true)
    await harness.advanceTime()

    expect(listFailureCodes()).toEqual(['file_missing'])
    expect([server.recordById.size, server.photoById.size]).toEqual([3, 2])
  })

  it('stores no absolute path, so that photos upload after the document directory moves', async () => {
    harness.setOnline(false)
    await harness.createVisit({ photoCount: 1 })
    expect([...harness.phone.storage.rows.values()].join()).not.toContain('file://')

    harness.phone.files.documentUri = 'file:///moved'
    harness.setOnline(true)
    await harness.restart()
    await harness.advanceTime()

    expect(server.photoById.size).toBe(1)
  })

  it('keeps only the file of a refused photo, and uploads it on Retry', async () => {
    server.faults.push(null, null, 'refusal')
    const { photos } = await harness.createVisit({ photoCount: 3 })
    await harness.advanceTime()
    expect([...harness.phone.files.contentByName.keys()]).toEqual([photos[1].localName])

    await harness.outbox.retry(harness.listOperations())
    await harness.advanceTime()

    expect([server.photoById.size, harness.phone.files.contentByName.size]).toEqual([3, 0])
  })
})

describe('a held create', () => {
  it('is sent with the values of its release', async () => {
    const { id } = await harness.createVisit({ isHeld: true })
    await harness.advanceTime()
    expect(server.recordById.size).toBe(0)

    await harness.outbox.release(id, { lat: 18.5 })
    await harness.advanceTime()

    expect(server.recordById.get(id).lat).toBe(18.5)
  })

  it("is sent before a later change to its project's pin", async () => {
    server.recordById.set(PROJECT_ID, { id: PROJECT_ID, pinLat: null })
    const { id } = await harness.createVisit({ isHeld: true })
    await harness.updateProject({ pinLat: 18.5 })
    await harness.advanceTime()
    expect(server.recordById.get(PROJECT_ID).pinLat).toBeNull()

    await harness.outbox.release(id, null)
    await harness.advanceTime()

    expect(server.recordById.get(PROJECT_ID).pinLat).toBe(18.5)
  })

  it('keeps a later visit behind a pin change that waits for it', async () => {
    await harness.createVisit({ isHeld: true })
    await harness.updateProject({ pinLat: 18.5 })
    await harness.createVisit()

    await harness.advanceTime()

    expect(server.requestCount).toBe(0)
  })

  it('is sent after a restart', async () => {
    await harness.createVisit({ isHeld: true })

    await harness.restart()
    await harness.advanceTime()

    expect(server.recordById.size).toBe(1)
  })
})

describe('a refused create', () => {
  let visit

  beforeEach(async () => {
    server.faults.push('refusal')
    visit = await harness.createVisit({ photoCount: 1 })
    await harness.advanceTime()
  })

  it('stays in the outbox with its reason after a restart', async () => {
    await harness.restart()
    await harness.advanceTime()

    expect(listFailureCodes()).toEqual(['project_archived', undefined])
  })

  it('is corrected and sent by an edit', async () => {
    await harness.updateVisit(visit.id, { changes: { note: 'Corrected' } })
    await harness.advanceTime()

    expect([listNotes(), server.photoById.size]).toEqual([['Corrected'], 1])
  })

  it('takes its photos and their files with it when discarded', async () => {
    await harness.outbox.discard(harness.listOperations()[0])

    expect([harness.phone.storage.rows.size, harness.phone.files.contentByName.size]).toEqual([0, 0])
  })
})

describe('a create that is refused for a value that a queued edit corrects', () => {
  let visit

  beforeEach(async () => {
    harness.setOnline(false)
    visit = await harness.createVisit({ note: 'Invalid' })
    await harness.updateVisit(visit.id, { changes: { note: 'Corrected' } })
    server.selectFault = ({ body }) => (body.note === 'Invalid' ? 'refusal' : null)
    await harness.advanceTime()
  })

  it('is sent by Retry', async () => {
    await harness.outbox.retry(harness.listOperations())
    await harness.advanceTime()

    expect(listNotes()).toEqual(['Corrected'])
  })

  it('is sent by saving its form unchanged', async () => {
    await harness.updateVisit(visit.id, { changes: {} })
    await harness.advanceTime()

    expect(listNotes()).toEqual(['Corrected'])
  })
})

it('keeps the photos of a visit that was sent before its Discard was confirmed', async () => {
  harness.setOnline(false)
  await harness.createVisit({ photoCount: 1 })
  const [createOperation] = harness.listOperations()
  server.selectFault = ({ url }) => (url.endsWith('/media') ? 'serverError' : null)
  await harness.advanceTime()

  await harness.outbox.discard(createOperation)

  expect(harness.listOperations()).toMatchObject([{ type: 'addPhoto' }])
})

it('shows nothing that could not be stored', async () => {
  harness.phone.storage.multiSet = () => Promise.reject(new Error('Disk full'))

  await expect(harness.createVisit()).rejects.toThrow('Disk full')

  expect(harness.listOperations()).toEqual([])
})

it('sends the other operations when a stored row is invalid, and keeps that row', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  harness.setOnline(false)
  await harness.createVisit({ note: 'Slab' })
  harness.phone.storage.rows.set('outbox:member:truncated', '{"formatVersion":1,')

  harness.setOnline(true)
  await harness.restart()
  await harness.advanceTime()

  expect(listNotes()).toEqual(['Slab'])
  expect([...harness.phone.storage.rows.keys()]).toEqual(['outbox:member:truncated'])
})
