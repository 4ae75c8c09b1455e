import { createStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { listDraftFiles } from '../utils/draftValues'

export const DRAFTS_KEY_PREFIX = 'drafts:'

function omitKey(object, key) {
  const { [key]: omittedValue, ...otherValues } = object
  return otherValues
}

const createDraftState = (set, get) => ({
  // The draft that was changed last is the last key.
  draftByKey: {},
  // The id of the record that a draft becomes, from just before its save.
  recordIdByKey: {},
  // Files that are ready for a draft, as `{ fieldName, file }`, until its form is open to take them.
  attachmentsByKey: {},
  // `{ draftTarget, side, route }` while a form has the camera or the library open.
  pendingPick: null,

  saveDraft: (key, values) =>
    set(({ draftByKey }) => ({ draftByKey: { ...omitKey(draftByKey, key), [key]: values } })),

  removeDraft: (key) =>
    set(({ draftByKey, recordIdByKey }) => ({
      draftByKey: omitKey(draftByKey, key),
      recordIdByKey: omitKey(recordIdByKey, key),
    })),

  setRecordId: (key, id) => set(({ recordIdByKey }) => ({ recordIdByKey: { ...recordIdByKey, [key]: id } })),

  /**
   * Removes the drafts whose record or files are among the outbox's `operations`. A process that is terminated just
   * after a save leaves one, and saving it again would duplicate the record.
   */
  removeSavedDrafts(operations) {
    const { draftByKey, recordIdByKey, removeDraft } = get()
    const recordIds = new Set(operations.map(({ recordId }) => recordId))
    const localNames = new Set(operations.map(({ upload }) => upload?.localName))
    const isSaved = (key) =>
      recordIds.has(recordIdByKey[key]) ||
      listDraftFiles(draftByKey[key]).some(({ localName }) => localNames.has(localName))
    const savedKeys = Object.keys(draftByKey).filter(isSaved)
    return Promise.all(savedKeys.map((key) => removeDraft(key)))
  },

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
      name: DRAFTS_KEY_PREFIX + memberId,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  )
