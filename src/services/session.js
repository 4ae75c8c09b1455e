import { createStore } from 'zustand'
import { createTaskQueue } from '../utils/async'
import { createApiClient } from './api/client'
import { TransientError } from './api/errors'
import { parseJson } from './api/responses'
import { clearCaches } from './cache/clearCaches'

const TOKEN_KEY = 'session.token'
const ENDED_TOKENS_KEY = 'session.endedTokens'
const ME_KEY = 'session.me'

/** Identifies whose data the caches hold. A teammate must not inherit an owner's, even their own. */
export const getCacheOwner = (me) => `${me?.memberId}:${me?.role}`

/**
 * The signed-in account. `store` holds `{ isRestored, isRevoked, token, api, me }`, where `me` is the body of
 * `GET /me`, and `isRevoked` means that a 401 ended the last session.
 */
export function createSession({ adapters, connection }) {
  const { secrets, storage } = adapters
  const store = createStore(() => ({ isRestored: false, isRevoked: false, token: null, api: null, me: null }))
  const runInOrder = createTaskQueue()

  const createSessionApi = (token) =>
    createApiClient({
      adapters,
      token,
      onReachability: connection.setOnline,
      onUnauthorized: () => store.getState().token === token && clearSession({ isRevoked: true }),
    })

  async function clearSession({ isRevoked = false } = {}) {
    store.setState({ isRevoked, token: null, api: null, me: null })
    await secrets.removeItem(TOKEN_KEY)
    await storage.removeItem(ME_KEY)
    await clearCaches(adapters)
  }

  /** Returns null if the Android keystore cannot decrypt the value. Signing in again then replaces the token. */
  const readSecret = (key) =>
    secrets.getItem(key).catch((error) => {
      console.warn(`Could not read the secret ${key}.`, error)
      return null
    })

  async function restore() {
    const [token, storedMe] = await Promise.all([readSecret(TOKEN_KEY), storage.getItem(ME_KEY)])
    // The iOS keychain outlives an uninstall and `storedMe` does not, so a new install starts signed out.
    const me = parseJson(storedMe)
    if (token && me) store.setState({ token, api: createSessionApi(token), me })
    store.setState({ isRestored: true })
    revokeEndedSessions()
  }

  async function signIn(token) {
    const api = createSessionApi(token)
    const me = await api.get('/me')
    await secrets.setItem(TOKEN_KEY, token)
    await storage.setItem(ME_KEY, JSON.stringify(me))
    store.setState({ isRevoked: false, token, api, me })
  }

  /** Stores a newer body of `GET /me`. One that arrives after its account has signed out is ignored. */
  async function updateMe(me) {
    const previousMe = store.getState().me
    if (previousMe?.user.id !== me.user.id) return
    if (getCacheOwner(me) !== getCacheOwner(previousMe)) await clearCaches(adapters)
    store.setState({ me })
    await storage.setItem(ME_KEY, JSON.stringify(me))
  }

  const readEndedTokens = async () => JSON.parse((await readSecret(ENDED_TOKENS_KEY)) ?? '[]')

  const updateEndedTokens = (update) =>
    runInOrder(async () => secrets.setItem(ENDED_TOKENS_KEY, JSON.stringify(update(await readEndedTokens()))))

  /** Ends on the server the sessions, and so the alerts, of sign-outs that happened offline. */
  async function revokeEndedSessions() {
    for (const token of await runInOrder(readEndedTokens)) {
      const error = await createSessionApi(token)
        .post('/auth/sign-out')
        .catch((requestError) => requestError)
      if (error instanceof TransientError) return
      await updateEndedTokens((tokens) => tokens.filter((endedToken) => endedToken !== token))
    }
  }

  /** Works offline. The member's outbox and drafts stay stored for their next sign-in. */
  async function signOut() {
    const { token } = store.getState()
    await updateEndedTokens((tokens) => [...tokens, token])
    await clearSession()
    revokeEndedSessions()
  }

  return { store, restore, signIn, updateMe, signOut, clearSession, revokeEndedSessions }
}
