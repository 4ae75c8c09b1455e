/** Returns a function that runs each task given to it after the previous one has settled. */
export function createTaskQueue() {
  let lastTask = Promise.resolve()
  return (task) => {
    lastTask = lastTask.then(task, task)
    return lastTask
  }
}

/** Resolves with the value of `promise`, or with null after `timeoutMs`. */
export function resolveWithin(promise, timeoutMs) {
  let timer
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs, null)
  })
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer))
}

export const computeBackoffMs = (failureCount, maxDelayMs) =>
  Math.min(1000 * 2 ** (failureCount - 1), maxDelayMs)
