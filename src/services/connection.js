import { createStore } from 'zustand'
import { createApiClient } from './api/client'

const PROBE_INTERVAL_MS = 4000

/** Tracks whether the server is reachable, from the phone's network state and from each request's result. */
export function createConnection(adapters) {
  const store = createStore(() => ({ isOnline: true }))
  const setOnline = (isOnline) => store.setState({ isOnline })
  const api = createApiClient({ adapters, onReachability: setOnline })

  function probeIfOffline() {
    if (!store.getState().isOnline) api.get('/health').catch(() => setOnline(false))
  }

  function start() {
    const timer = setInterval(probeIfOffline, PROBE_INTERVAL_MS)
    const unsubscribe = adapters.network.subscribe((isConnected) =>
      isConnected ? probeIfOffline() : setOnline(false),
    )
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }

  const subscribeToReconnect = (listener) =>
    store.subscribe((state, previousState) => state.isOnline && !previousState.isOnline && listener())

  return { store, setOnline, subscribeToReconnect, start }
}
