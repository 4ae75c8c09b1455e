import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client'
import { createTaskQueue } from '../../utils/async'
import { createChunkedStorage } from './chunkedStorage'

const CACHE_KEY = 'cache'
const FORMAT_VERSION = 1
const SAVE_DELAY_MS = 500
const PERSISTED_PAGE_COUNT = 2
// Android gives AsyncStorage 6 MB in all, and the outbox must always have room.
export const MAX_CACHE_BYTES = 2_900_000

export const removePersistedCache = (storage) => createChunkedStorage(storage).removeItem(CACHE_KEY)

/** A query whose last refetch failed keeps its data. Every restored query is stale. */
function prepareQuery({ queryKey, queryHash, queryType, state }) {
  const { pages, pageParams } = state.data ?? {}
  const data = pageParams
    ? { pages: pages.slice(0, PERSISTED_PAGE_COUNT), pageParams: pageParams.slice(0, PERSISTED_PAGE_COUNT) }
    : state.data
  const restoredState = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true }
  return { queryKey, queryHash, queryType, state: { ...state, ...restoredState, data } }
}

/** Orders the project list first, then the most recently fetched. */
function compareByPriority(first, second) {
  const isProjectList = (query) => Number(query.queryKey[0] === 'projects')
  return (
    isProjectList(second) - isProjectList(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt
  )
}

/** Saves the query cache of `owner` for offline starts. A query opts out with `meta: { isTemporary: true }`. */
export function createCachePersistence({ queryClient, storage, owner }) {
  const serializedByState = new WeakMap()
  const runInOrder = createTaskQueue()
  let isStarted = false

  function serializeQuery(query) {
    const { state } = queryClient.getQueryCache().get(query.queryHash) ?? query
    if (!serializedByState.has(state)) {
      const json = JSON.stringify(prepareQuery(query))
      serializedByState.set(state, { json, byteCount: new TextEncoder().encode(json).length })
    }
    return serializedByState.get(state)
  }

  function serializeWithinBudget({ buster, timestamp, clientState }) {
    const queryTexts = []
    let remainingBytes = MAX_CACHE_BYTES
    for (const { json, byteCount } of [...clientState.queries].sort(compareByPriority).map(serializeQuery)) {
      if (byteCount > remainingBytes) continue
      remainingBytes -= byteCount
      queryTexts.push(json)
    }
    const clientStateText = `{"mutations":[],"queries":[${queryTexts.join(',')}]}`
    return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${clientStateText}}`
  }

  const options = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: createChunkedStorage(storage),
      key: CACHE_KEY,
      throttleTime: 0,
      serialize: serializeWithinBudget,
    }),
    buster: `${FORMAT_VERSION}:${owner}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTemporary,
      shouldDehydrateMutation: () => false,
    },
  }

  const save = () => runInOrder(() => isStarted && persistQueryClientSave(options))

  // The library removes a cache that it cannot read, and the app then fetches it again.
  const restore = () =>
    persistQueryClientRestore(options).catch((error) =>
      console.warn('Discarded the stored query cache.', error),
    )

  function start() {
    let saveTimer = null
    isStarted = true
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (event.action?.type !== 'success' || saveTimer) return
      saveTimer = setTimeout(() => {
        saveTimer = null
        save()
      }, SAVE_DELAY_MS)
    })
    return () => {
      isStarted = false
      clearTimeout(saveTimer)
      unsubscribe()
    }
  }

  return { restore, save, start }
}
