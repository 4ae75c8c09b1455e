// A draft holds only what differs from the form's initial values, and its photos as additions and removals.
// An old draft therefore undoes neither a teammate's edit of another field nor a photo added since.

const subtractById = (items = [], otherItems = []) =>
  items.filter((item) => !otherItems.some(({ id }) => id === item.id))

const selectChangedValues = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  )

export const selectFields = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]))

/** Returns the changed fields, and the changes of the field `photos`, as `updateRecord` takes them. */
export function computeChanges(values, initialValues) {
  const { photos = initialValues.photos, ...changes } = selectChangedValues(values, initialValues)
  const addedPhotos = subtractById(photos, initialValues.photos)
  const removedPhotoIds = subtractById(initialValues.photos, photos).map(({ id }) => id)
  return { changes, photoChanges: { addedPhotos, removedPhotoIds } }
}

/** Returns the draft of `values`, or null if nothing but `contextFields` has changed. */
export function createDraft(values, initialValues, contextFields) {
  const { changes, photoChanges } = computeChanges(values, initialValues)
  const hasPhotoChanges = photoChanges.addedPhotos.length + photoChanges.removedPhotoIds.length > 0
  const hasFieldChanges = Object.keys(changes).some((name) => !contextFields.includes(name))
  if (!hasPhotoChanges && !hasFieldChanges) return null
  return { ...changes, ...selectFields(values, contextFields), ...(hasPhotoChanges && { photoChanges }) }
}

export function applyDraft(initialValues, { photoChanges, ...changes } = {}) {
  if (!photoChanges) return { ...initialValues, ...changes }
  const keptPhotos = initialValues.photos.filter(({ id }) => !photoChanges.removedPhotoIds.includes(id))
  const photos = [...keptPhotos, ...subtractById(photoChanges.addedPhotos, keptPhotos)]
  return { ...initialValues, ...changes, photos }
}

const listFiles = (values) =>
  Object.values(values)
    .flat()
    .filter((value) => value?.localName)

export const listDraftFiles = (draft) => listFiles({ ...draft, photos: draft.photoChanges?.addedPhotos })

/** Returns the files that `values` holds in arrays, such as photos, and that only this form knows of. */
export const selectNewFiles = (values, initialValues) =>
  subtractById(listFiles(values), listFiles(initialValues))
