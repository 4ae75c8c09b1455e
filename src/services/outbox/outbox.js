import { createStore } from 'zustand'
import { createTaskQueue } from '../../utils/async'
import { deleteLocalFile } from '../localFiles'
import { planDiscard, planRetry } from './changes'
import { createSender } from './sender'
import { createOutboxStorage } from './storage'

const compareBySequence = (first, second) => first.sequence - second.sequence

/**
 * One member's unsent writes. A change is persisted, then displayed, then sent.
 * `onSuccess(operation, response)` must store the response: the operation is removed when it resolves.
 */
export function createOutbox({ adapters, api, memberId, onSuccess }) {
  const { files, device } = adapters
  const storage = createOutboxStorage(adapters.storage, memberId)
  const store = createStore(() => ({ operations: [], retryById: {}, progress: null }))
  const runInOrder = createTaskQueue()
  const sender = createSender({
    api,
    files,
    store,
    updateOperation,
    removeOperation: (operation) => commit(() => ({ removed: [operation] })),
    onSuccess,
  })

  /** Applies the `{ added, updated, removed }` operations that `planChange(operations)` returns. */
  function commit(planChange) {
    return runInOrder(async () => {
      const { operations } = store.getState()
      const { added = [], updated = [], removed = [] } = planChange(operations)
      const firstSequence = (operations.at(-1)?.sequence ?? 0) + 1
      const createdAt = new Date().toISOString()
      const writtenOperations = [
        ...updated,
        ...added.map((values, index) => ({
          ...values,
          id: device.createId(),
          sequence: firstSequence + index,
          createdAt,
        })),
      ]
      await storage.write(writtenOperations)
      await storage.remove(removed)

      const operationById = new Map([...operations, ...writtenOperations].map((each) => [each.id, each]))
      removed.forEach(({ id }) => operationById.delete(id))
      store.setState({ operations: [...operationById.values()].sort(compareBySequence) })
      sender.wake()
      await Promise.all(removed.map(({ upload }) => upload && deleteLocalFile(files, upload.localName)))
    })
  }

  function updateOperation(operationId, values) {
    return commit((operations) => ({
      updated: operations
        .filter(({ id }) => id === operationId)
        .map((operation) => ({ ...operation, ...values })),
    }))
  }

  async function restore() {
    const operations = (await storage.readAll()).map((operation) => ({ ...operation, isHeld: false }))
    store.setState({ operations: operations.sort(compareBySequence) })
  }

  /** Adds `values` to the body of the held create of `recordId`, and lets it be sent. */
  const release = (recordId, values) =>
    commit((operations) => ({
      updated: operations
        .filter((operation) => operation.isHeld && operation.recordId === recordId)
        .map((operation) => ({ ...operation, isHeld: false, body: { ...operation.body, ...values } })),
    }))

  /** Ends every backoff now. Refused operations stay as they are. */
  function retryPending() {
    const retries = Object.entries(store.getState().retryById)
    store.setState({
      retryById: Object.fromEntries(retries.map(([id, retry]) => [id, { ...retry, retryAt: 0 }])),
    })
    sender.wake()
  }

  /** Sends `chosenOperations` again, even if they were refused. */
  async function retry(chosenOperations) {
    const operationIds = chosenOperations.map(({ id }) => id)
    await commit((operations) => planRetry(operations, operationIds))
    retryPending()
  }

  const discard = ({ id }) => commit((operations) => planDiscard(operations, id))

  return { store, restore, start: sender.start, commit, release, retry, retryPending, discard }
}
