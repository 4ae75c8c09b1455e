import { useEffect, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useAdapters, useMemberServices } from '../services/contexts'
import { deleteLocalFile } from '../services/localFiles'

const selectChangedValues = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  )

const subtractPhotos = (photos = [], otherPhotos = []) =>
  photos.filter((photo) => !otherPhotos.some(({ id }) => id === photo.id))

/** Returns the files that `values` holds in arrays, such as photos, and that only this form knows of. */
function selectNewFiles(values, initialValues) {
  const listFiles = (object) =>
    Object.values(object)
      .flat()
      .filter((value) => value?.localName)
  return subtractPhotos(listFiles(values), listFiles(initialValues))
}

/**
 * Returns a react-hook-form form whose changed values are stored under `draftKey` as the user types.
 * Only changes are stored, so an old draft does not undo a teammate's edit of another field.
 */
export function useDraftForm(draftKey, defaultValues) {
  const { drafts } = useMemberServices()
  const { files } = useAdapters()
  const [initialValues, setInitialValues] = useState(defaultValues)
  const form = useForm({ defaultValues: { ...initialValues, ...drafts.getState().draftByKey[draftKey] } })
  const values = useWatch({ control: form.control })
  const { saveDraft, removeDraft } = drafts.getState()
  const { subscribe } = form

  useEffect(() => {
    function storeChanges({ values: currentValues }) {
      const changedValues = selectChangedValues(currentValues, initialValues)
      if (Object.keys(changedValues).length > 0) saveDraft(draftKey, changedValues)
      else removeDraft(draftKey)
    }
    return subscribe({ formState: { values: true }, callback: storeChanges })
  }, [subscribe, draftKey, initialValues, saveDraft, removeDraft])

  /** Forgets the draft after a save. `nextValues` starts the form again, for "Save and add another". */
  function clearDraft(nextValues = form.getValues()) {
    setInitialValues(nextValues)
    form.reset(nextValues)
    removeDraft(draftKey)
  }

  async function discardDraft() {
    const newFiles = selectNewFiles(form.getValues(), initialValues)
    clearDraft(initialValues)
    await Promise.all(newFiles.map(({ localName }) => deleteLocalFile(files, localName)))
  }

  /** Returns what `updateRecord` takes. The form's photos are in the field `photos`. */
  function getChanges() {
    const { photos = initialValues.photos, ...changes } = selectChangedValues(form.getValues(), initialValues)
    const addedPhotos = subtractPhotos(photos, initialValues.photos)
    const removedPhotoIds = subtractPhotos(initialValues.photos, photos).map(({ id }) => id)
    return { changes, photoChanges: { addedPhotos, removedPhotoIds } }
  }

  const hasDraft = Object.keys(selectChangedValues(values, initialValues)).length > 0
  return { ...form, values, draftKey, initialValues, hasDraft, clearDraft, discardDraft, getChanges }
}
