// Each function plans one user action as the `{ added, updated, removed }` that `outbox.commit` takes.
// `target` is `{ resource, projectId, recordId, title, photoParentType }`.

import { collectDiscardedOperations } from './operation'

const createOperation = ({ photoParentType, ...target }, type, values) => ({ ...target, type, ...values })
const selectOperationsOf = (operations, { recordId }) =>
  operations.filter((each) => each.recordId === recordId)
const omitKeys = (object, keys) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)))

function createPhotoAddition(target, { id, side, localName }) {
  const fields = { id, side, parentType: target.photoParentType, parentId: target.recordId }
  return createOperation(target, 'addPhoto', {
    photo: { id, side },
    upload: { path: '/media', fields, localName },
  })
}

export function planCreate(target, { photos = [], ...values }) {
  const photoAdditions = photos.map((photo) => createPhotoAddition(target, photo))
  return { added: [createOperation(target, 'create', values), ...photoAdditions] }
}

/** An edit of a refused write corrects that write, because a new one would wait behind it for ever. */
function planFieldChanges(recordOperations, target, changes) {
  const changedNames = Object.keys(changes)
  if (changedNames.length === 0) return {}
  const writes = recordOperations.filter(({ type, body }) => body && (type === 'create' || type === 'update'))
  const refusedIndex = writes.findIndex(({ failure }) => failure)
  if (refusedIndex === -1) return { added: [createOperation(target, 'update', { body: changes })] }

  const [refusedWrite, ...laterWrites] = writes.slice(refusedIndex)
  return {
    updated: [
      {
        ...refusedWrite,
        title: target.title,
        body: { ...refusedWrite.body, ...changes },
        failure: undefined,
      },
      ...laterWrites.map((write) => ({ ...write, body: omitKeys(write.body, changedNames) })),
    ],
  }
}

export function planUpdate(operations, target, { changes = {}, addedPhotos = [], removedPhotoIds = [] }) {
  const recordOperations = selectOperationsOf(operations, target)
  const { added = [], updated } = planFieldChanges(recordOperations, target, changes)
  // An upload whose response was lost may have been stored, so its removal is sent in any case.
  const photoRemovals = removedPhotoIds.map((id) => createOperation(target, 'removePhoto', { photo: { id } }))
  return {
    added: [...added, ...photoRemovals, ...addedPhotos.map((photo) => createPhotoAddition(target, photo))],
    updated,
    removed: recordOperations.filter(
      ({ type, photo }) => type === 'addPhoto' && removedPhotoIds.includes(photo.id),
    ),
  }
}

export const planAction = (target, values) => ({ added: [createOperation(target, 'action', values)] })

export function planDelete(operations, target) {
  const recordOperations = selectOperationsOf(operations, target)
  const refusedCreate = recordOperations.find(({ type, failure }) => type === 'create' && failure)
  if (refusedCreate) return { removed: collectDiscardedOperations(operations, refusedCreate) }
  return {
    added: [createOperation(target, 'delete')],
    removed: recordOperations.filter(({ type }) => type !== 'create'),
  }
}
