import { ApiError } from '../api/errors'
import { applyCreateFields } from './operation'
import { sendOperation } from './requests'
import { scheduleRetry, selectNextOperation } from './schedule'

/** The one loop that sends the outbox in order. However often `wake` is called, one request is in flight. */
export function createSender({ api, files, store, updateOperation, removeOperation, onSuccess }) {
  let isStarted = false
  let isSending = false
  let retryTimer

  function setRetry(operation, retry) {
    store.setState(({ retryById }) => ({ retryById: { ...retryById, [operation.id]: retry } }))
  }

  async function handleFailure(operation, error) {
    if (error.status === 401) {
      isStarted = false
    } else if (error instanceof ApiError) {
      await updateOperation(operation.id, { failure: { code: error.code, fieldErrors: error.fieldErrors } })
    } else {
      throw error
    }
  }

  async function send(operation) {
    const onProgress = (fraction) => store.setState({ progress: { operationId: operation.id, fraction } })
    const onUploaded = () => updateOperation(operation.id, { isUploaded: true })
    try {
      const response = await sendOperation({ api, files, onProgress, onUploaded }, operation)
      await onSuccess(operation, response)
      await removeOperation(operation)
    } catch (error) {
      await handleFailure(operation, error)
    } finally {
      store.setState({ progress: null })
    }
  }

  async function wake() {
    if (isSending) return
    isSending = true
    clearTimeout(retryTimer)
    while (isStarted) {
      const { operations, retryById } = store.getState()
      const { operation, retryAt } = selectNextOperation(operations, retryById, Date.now())
      if (!operation) {
        if (retryAt < Infinity) retryTimer = setTimeout(wake, retryAt - Date.now())
        break
      }
      // A storage failure is retried like a network failure: the idempotency key makes that safe.
      await send(applyCreateFields(operations, operation)).catch((error) =>
        setRetry(operation, scheduleRetry(retryById[operation.id], error.code, Date.now())),
      )
    }
    isSending = false
  }

  function start() {
    isStarted = true
    wake()
    return () => {
      isStarted = false
      clearTimeout(retryTimer)
    }
  }

  return { start, wake }
}
