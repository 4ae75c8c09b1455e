import { createI18n } from '../locales'
import { createPreferencesStore } from '../store/preferences'
import { createApiClient } from './api/client'
import { createConnection } from './connection'
import { deleteOrphanedFiles } from './orphanedFiles'
import { createSession } from './session'

/** Creates what lives as long as the app does. `start` returns the function that stops it. */
export function createAppServices(adapters) {
  const connection = createConnection(adapters)
  const session = createSession({ adapters, connection })
  const preferences = createPreferencesStore(adapters.storage)
  const i18n = createI18n()
  const publicApi = createApiClient({ adapters, onReachability: connection.setOnline })

  function applyLanguage() {
    const studioLanguage = session.store.getState().me?.studio?.language
    const language = preferences.getState().language ?? studioLanguage ?? adapters.device.getLocale().language
    if (language !== i18n.language) i18n.changeLanguage(language)
  }

  /** No alert of one session may show in the next. Restoring a session at start is not a change. */
  function clearAlertsOnSessionChange({ token }, previousState) {
    if (!previousState.isRestored || token === previousState.token) return
    adapters.push.clearAlerts().catch((error) => console.warn('push.clearAlerts failed.', error))
  }

  async function restore() {
    if (session.store.getState().isRestored) return
    await preferences.persist.rehydrate()
    await deleteOrphanedFiles(adapters).catch((error) => console.warn('deleteOrphanedFiles failed.', error))
    await session.restore()
  }

  function start() {
    const stopFunctions = [
      connection.start(),
      connection.subscribeToReconnect(session.revokeEndedSessions),
      preferences.subscribe(applyLanguage),
      session.store.subscribe(applyLanguage),
      session.store.subscribe(clearAlertsOnSessionChange),
    ]
    return () => stopFunctions.forEach((stop) => stop())
  }

  return { adapters, publicApi, connection, session, preferences, i18n, restore, start }
}
