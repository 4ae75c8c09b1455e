import { createStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

const createDraftState = (set) => ({
  draftByKey: {},

  saveDraft: (key, values) => set(({ draftByKey }) => ({ draftByKey: { ...draftByKey, [key]: values } })),

  removeDraft: (key) =>
    set(({ draftByKey: { [key]: removedDraft, ...otherDrafts } }) => ({ draftByKey: otherDrafts })),
})

/** One member's unsaved form values, by the form's key. They survive process death and sign-out. */
export const createDraftStore = (storage, memberId) =>
  createStore(
    persist(createDraftState, {
      name: `drafts:${memberId}`,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  )
