import { createStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

const DEFAULT_PREFERENCES = {
  // 'dark', 'light' or 'system'
  appearance: 'dark',
  lastVisitProjectId: null,
  // null follows the studio's language
  language: null,
  isAppLockOn: false,
  // From creating a studio until the tour is finished or skipped
  isTourPending: false,
}

/** This phone's settings. They are kept across sign-outs. */
export const createPreferencesStore = (storage) =>
  createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  )
