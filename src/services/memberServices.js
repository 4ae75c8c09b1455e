import { QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { createDraftStore } from '../store/drafts'
import { createCachePersistence } from './cache/persistence'
import { createProjectRefetch } from './cache/projectRefetch'
import { createRecordCache } from './cache/recordCache'
import { createStartupRefetch } from './cache/startupRefetch'
import { startLiveUpdates } from './liveUpdates'
import { createOutbox } from './outbox/outbox'
import { getCacheOwner } from './session'

const STALE_TIME_MS = 5 * 60 * 1000

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Data is kept for offline use, and live updates usually invalidate it before it goes stale.
      queries: { gcTime: Infinity, staleTime: STALE_TIME_MS, networkMode: 'always', retry: false },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  })

/** Creates what belongs to the signed-in membership: its cache, outbox, drafts and live updates. */
export function createMemberServices({ adapters, connection, session }) {
  const { api, token, me } = session.store.getState()
  const queryClient = createQueryClient()
  const recordCache = createRecordCache(queryClient, createProjectRefetch({ api, queryClient }))
  const startupRefetch = createStartupRefetch(queryClient)
  const persistence = createCachePersistence({
    queryClient,
    storage: adapters.storage,
    owner: getCacheOwner(me),
  })
  const drafts = createDraftStore(adapters.storage, me.memberId)
  const outbox = createOutbox({
    adapters,
    api,
    memberId: me.memberId,
    async onSuccess(operation, response) {
      await recordCache.applyResponse(operation, response)
      await persistence.save()
      recordCache.invalidateChange(operation)
    },
  })

  async function restore() {
    await Promise.all([persistence.restore(), outbox.restore(), drafts.persist.rehydrate()])
    // A full disk must not keep the app from opening: the drafts are removed from memory in any case.
    await drafts
      .getState()
      .removeSavedDrafts(outbox.store.getState().operations)
      .catch((error) => console.warn('Could not store the removal of saved drafts.', error))
  }

  function refreshAll() {
    startupRefetch.endDelay()
    outbox.retryPending()
    queryClient.invalidateQueries()
  }

  /** Returns the function that stops everything. Call it after `restore` has resolved. */
  function start() {
    const foregroundSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshAll(),
    )
    const stopFunctions = [
      persistence.start(),
      outbox.start(),
      startupRefetch.start(),
      connection.subscribeToReconnect(refreshAll),
      startLiveUpdates({
        adapters,
        connection,
        token,
        onChange: recordCache.invalidateChange,
        onResync: refreshAll,
      }),
      recordCache.stop,
      () => foregroundSubscription.remove(),
    ]
    return () => stopFunctions.forEach((stop) => stop())
  }

  return { api, queryClient, recordCache, outbox, drafts, restore, start }
}
