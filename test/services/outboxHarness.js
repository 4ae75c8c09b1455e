import { randomUUID } from 'node:crypto'
import { createApiClient } from '../../src/services/api/client'
import { importPhoto } from '../../src/services/localFiles'
import { planCreate, planDelete, planUpdate } from '../../src/services/outbox/changes'
import { createOutbox } from '../../src/services/outbox/outbox'
import { planVisitUpdate } from '../../src/services/outbox/visitChanges'
import { createFakeAdapters } from '../fakes/adapters'
import { createSimulatedServer } from './simulatedServer'

export const PROJECT_ID = 'project'

const describeVisit = (recordId) => ({
  resource: 'visits',
  projectId: PROJECT_ID,
  recordId,
  title: '',
  photoParentType: 'visit',
})

/** Wraps `adapter` so that it never answers, and changes nothing, once `isAlive()` is false. */
const bindToProcess = (adapter, isAlive) =>
  new Proxy(adapter, { get: (target, name) => (isAlive() ? target[name] : () => new Promise(() => {})) })

/** An outbox on a phone whose process can be killed, talking to a simulated server. Needs fake timers. */
export async function createOutboxHarness() {
  const server = createSimulatedServer()
  const phone = createFakeAdapters(server)
  let stopProcess = () => {}

  const harness = {
    server,
    phone,
    listOperations: () => harness.outbox.store.getState().operations,
    advanceTime: (durationMs = 10 * 60_000) => jest.advanceTimersByTimeAsync(durationMs),
    takePhoto: () => importPhoto(phone, `file:///cache/${randomUUID()}.jpg`),

    async restart(memberId = 'member') {
      stopProcess()
      let isAlive = true
      const [storage, files, network] = [phone.storage, phone.files, phone.network].map((each) =>
        bindToProcess(each, () => isAlive),
      )
      const adapters = { ...phone, storage, files, network }
      const api = createApiClient({ adapters, token: memberId, onReachability() {} })
      harness.outbox = createOutbox({ adapters, api, memberId, async onSuccess() {} })
      await harness.outbox.restore()
      const stopOutbox = harness.outbox.start()
      stopProcess = () => {
        isAlive = false
        stopOutbox()
      }
    },

    async createVisit({ note = 'Note', fields, photoCount = 0, ...options } = {}) {
      const id = randomUUID()
      const photos = await Promise.all(Array.from({ length: photoCount }, harness.takePhoto))
      await harness.outbox.commit(() =>
        planCreate(describeVisit(id), { body: { id, note, ...fields }, photos, ...options }),
      )
      return { id, photos }
    },

    updateVisit: (id, update) =>
      harness.outbox.commit((operations) => planVisitUpdate(operations, describeVisit(id), update)),
    updateProject: (changes) =>
      harness.outbox.commit((operations) =>
        planUpdate(operations, { ...describeVisit(PROJECT_ID), resource: 'projects' }, { changes }),
      ),
    deleteVisit: (id) => harness.outbox.commit((operations) => planDelete(operations, describeVisit(id))),

    setOnline(isOnline) {
      server.selectFault = () => (isOnline ? null : 'offline')
    },
  }

  await harness.restart()
  return harness
}

/** Node's streams, which read a response's body, need the real microtask and immediate queues. */
export const installFakeTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
