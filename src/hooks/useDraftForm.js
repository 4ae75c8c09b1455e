import { useEffect, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useAdapters, useMemberServices } from '../services/contexts'
import { deleteLocalFile } from '../services/localFiles'
import { applyDraft, computeChanges, createDraft, selectFields, selectNewFiles } from '../utils/draftValues'

const NO_FIELDS = []

/**
 * Returns a react-hook-form form whose changes are stored under `draftKey` as the user types.
 * The constant `contextFields` names fields whose default can differ next time, such as today's date:
 * they are stored with every draft, and do not make one by themselves.
 * A save is one outbox commit, followed at once by `clearDraft`. A new record's id is from `reserveRecordId`.
 */
export function useDraftForm(draftKey, defaultValues, contextFields = NO_FIELDS) {
  const { drafts } = useMemberServices()
  const { files, device } = useAdapters()
  const [initialValues, setInitialValues] = useState(defaultValues)
  const [discardController, setDiscardController] = useState(() => new AbortController())
  const { draftByKey, saveDraft, removeDraft, setRecordId, takeAttachments } = drafts.getState()
  const form = useForm({ defaultValues: applyDraft(initialValues, draftByKey[draftKey]) })
  const values = useWatch({ control: form.control })
  const { subscribe, getValues, setValue } = form
  const draftTarget = { key: draftKey, contextValues: selectFields(values, contextFields) }

  useEffect(() => {
    function storeChanges({ values: currentValues }) {
      const draft = createDraft(currentValues, initialValues, contextFields)
      if (draft) saveDraft(draftKey, draft)
      else removeDraft(draftKey)
    }
    return subscribe({ formState: { values: true }, callback: storeChanges })
  }, [subscribe, draftKey, initialValues, contextFields, saveDraft, removeDraft])

  useEffect(() => {
    function insertAttachments() {
      for (const { fieldName, file } of takeAttachments(draftKey)) {
        setValue(fieldName, [...getValues(fieldName), file])
      }
    }
    insertAttachments()
    return drafts.subscribe(insertAttachments)
  }, [drafts, draftKey, takeAttachments, getValues, setValue])

  /** Appends `file` to the array `fieldName`, even after the form has closed, unless its draft was discarded. */
  function addAttachment(fieldName, file) {
    if (discardController.signal.aborted) return deleteLocalFile(files, file.localName)
    drafts.getState().addAttachment(draftTarget, fieldName, file)
  }

  /** Returns the id for the record that the form creates, once it is stored with the draft. */
  async function reserveRecordId() {
    const id = device.createId()
    await setRecordId(draftKey, id)
    return id
  }

  /** Forgets the draft after a save. `nextValues` starts the form again, for "Save and add another". */
  function clearDraft(nextValues = getValues()) {
    setInitialValues(nextValues)
    form.reset(nextValues)
    removeDraft(draftKey)
  }

  async function discardDraft() {
    const newFiles = selectNewFiles(getValues(), initialValues)
    discardController.abort()
    setDiscardController(new AbortController())
    clearDraft(initialValues)
    await Promise.all(newFiles.map(({ localName }) => deleteLocalFile(files, localName)))
  }

  return {
    ...form,
    values,
    draftKey,
    draftTarget,
    initialValues,
    hasDraft: createDraft(values, initialValues, contextFields) !== null,
    addAttachment,
    reserveRecordId,
    clearDraft,
    discardDraft,
    /** Returns what `updateRecord` takes. The form's photos are in the field `photos`. */
    getChanges: () => computeChanges(getValues(), initialValues),
  }
}
