const MAX_DELAY_MS = 2000

/**
 * Delays the refetch of restored queries at start-up. The WebSocket's first `ready` refetches every query,
 * so an earlier request would be made twice. Without a `ready`, they are refetched after MAX_DELAY_MS.
 */
export function createStartupRefetch(queryClient) {
  const startTime = Date.now()
  let isDelayed = true
  let timer

  const { queries, ...otherOptions } = queryClient.getDefaultOptions()
  const refetchOnMount = (query) => !isDelayed || query.state.dataUpdatedAt >= startTime
  queryClient.setDefaultOptions({ ...otherOptions, queries: { ...queries, refetchOnMount } })

  function endDelay() {
    isDelayed = false
    clearTimeout(timer)
  }

  function start() {
    timer = setTimeout(() => {
      endDelay()
      queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false })
    }, MAX_DELAY_MS)
    return () => clearTimeout(timer)
  }

  return { start, endDelay }
}
