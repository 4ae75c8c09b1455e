import { createStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { listDraftFiles } from '../utils/draftValues'

function omitKey(object, key) {
  const { [key]: omittedValue, ...otherValues } = object
  return otherValues
}

const createDraftState = (set, get) => ({
  // The draft that was changed last is the last key.
  draftByKey: {},
  // Files that are ready for a draft, as `{ fieldName, file }`, until its form is open to take them.
  attachmentsByKey: {},
  // `{ draftTarget, side, route }` while a form has the camera or the library open.
  pendingPick: null,

  saveDraft: (key, values) =>
    set(({ draftByKey }) => ({ draftByKey: { ...omitKey(draftByKey, key), [key]: values } })),

  removeDraft: (key) => set(({ draftByKey }) => ({ draftByKey: omitKey(draftByKey, key) })),

  /** Adds `file` to the array `fieldName` of a draft. A draft that does not exist starts as `contextValues`. */
  addAttachment({ key, contextValues }, fieldName, file) {
    const { draftByKey, attachmentsByKey, saveDraft } = get()
    saveDraft(key, draftByKey[key] ?? contextValues)
    const attachments = [...(attachmentsByKey[key] ?? []), { fieldName, file }]
    set({ attachmentsByKey: { ...attachmentsByKey, [key]: attachments } })
  },

  /** Removes and returns the attachments of the draft `key`. */
  takeAttachments(key) {
    const { attachmentsByKey } = get()
    if (attachmentsByKey[key]) set({ attachmentsByKey: omitKey(attachmentsByKey, key) })
    return attachmentsByKey[key] ?? []
  },

  /** Returns the stored files of every draft. */
  listFiles() {
    const { draftByKey, attachmentsByKey } = get()
    const attachments = Object.values(attachmentsByKey).flat()
    return [...Object.values(draftByKey).flatMap(listDraftFiles), ...attachments.map(({ file }) => file)]
  },

  setPendingPick: (pendingPick) => set({ pendingPick }),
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
