// Each function plans one user action as the `{ added, updated, removed }` that `outbox.commit` takes.
// `target` is `{ resource, projectId, recordId, title, photoParentType }`. `childOperations` create
// records that belong to the target, so that one commit stores them all or none.

import { collectDiscardedOperations } from './operation'

export const createOperation = ({ photoParentType, ...target }, type, values) => ({
  ...target,
  type,
  ...values,
})
export const selectOperationsOf = (operations, { recordId }) =>
  operations.filter((each) => each.recordId === recordId)
export const omitKeys = (object, keys) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)))

function createPhotoAddition(target, { id, side, localName }) {
  const fields = { id, side, parentType: target.photoParentType, parentId: target.recordId }
  return createOperation(target, 'addPhoto', {
    photo: { id, side },
    upload: { path: '/media', fields, localName },
  })
}

export function planCreate(target, { photos = [], childOperations = [], ...values }) {
  const photoAdditions = photos.map((photo) => createPhotoAddition(target, photo))
  return { added: [createOperation(target, 'create', values), ...photoAdditions, ...childOperations] }
}

const hasFieldValues = ({ type, body }) => body && (type === 'create' || type === 'update')

/** Returns `refusedOperation` ready to be sent again. Edits that wait behind it may correct its values. */
function prepareRetry(operations, refusedOperation) {
  const operation = { ...refusedOperation, failure: undefined }
  if (!hasFieldValues(operation)) return operation
  const laterEntries = selectOperationsOf(operations, operation)
    .filter((each) => each.sequence > operation.sequence && hasFieldValues(each))
    .flatMap(({ body }) => Object.entries(body))
    .filter(([name]) => name in operation.body)
  return { ...operation, body: { ...operation.body, ...Object.fromEntries(laterEntries) } }
}

export const planRetry = (operations, operationIds) => ({
  updated: operations
    .filter(({ id, failure }) => failure && operationIds.includes(id))
    .map((operation) => prepareRetry(operations, operation)),
})

/** An edit of a refused write corrects that write, because a new one would wait behind it for ever. */
function planFieldChanges(recordOperations, target, { changes = {}, createFields }) {
  const changedNames = Object.keys(changes)
  const writes = recordOperations.filter(hasFieldValues)
  const refusedIndex = writes.findIndex(({ failure }) => failure)
  if (refusedIndex === -1) {
    return changedNames.length > 0
      ? { added: [createOperation(target, 'update', { body: changes, createFields })] }
      : {}
  }

  const [refusedWrite, ...laterWrites] = writes.slice(refusedIndex)
  const retriedWrite = prepareRetry(writes, refusedWrite)
  return {
    updated: [
      // With other fields in its body, a priority write must not pass earlier writes of those fields.
      {
        ...retriedWrite,
        title: target.title,
        body: { ...retriedWrite.body, ...changes },
        isPriority: false,
      },
      ...laterWrites.map((write) => ({ ...write, body: omitKeys(write.body, changedNames) })),
    ],
  }
}

export function planUpdate(operations, target, edit) {
  const { addedPhotos = [], removedPhotoIds = [], childOperations = [] } = edit
  const recordOperations = selectOperationsOf(operations, target)
  const { added = [], updated } = planFieldChanges(recordOperations, target, edit)
  // An upload whose response was lost may have been stored, so its removal is sent in any case.
  const photoRemovals = removedPhotoIds.map((id) => createOperation(target, 'removePhoto', { photo: { id } }))
  const photoAdditions = addedPhotos.map((photo) => createPhotoAddition(target, photo))
  return {
    added: [...added, ...photoRemovals, ...photoAdditions, ...childOperations],
    updated,
    removed: recordOperations.filter(
      ({ type, photo }) => type === 'addPhoto' && removedPhotoIds.includes(photo.id),
    ),
  }
}

/** An action replaces the record's refused action, because it would wait behind that one for ever. */
export const planAction = (operations, target, values) => ({
  added: [createOperation(target, 'action', values)],
  removed: selectOperationsOf(operations, target).filter(({ type, failure }) => type === 'action' && failure),
})

/** An operation that was sent while the user was confirming discards nothing. */
export const planDiscard = (operations, operationId) => ({
  removed: operations
    .filter(({ id }) => id === operationId)
    .flatMap((operation) => collectDiscardedOperations(operations, operation)),
})

export function planDelete(operations, target) {
  const recordOperations = selectOperationsOf(operations, target)
  const refusedCreate = recordOperations.find(({ type, failure }) => type === 'create' && failure)
  if (refusedCreate) return { removed: collectDiscardedOperations(operations, refusedCreate) }
  // A priority write must still take effect if the server refuses the delete.
  const isKept = ({ type, isPriority, failure }) => type === 'create' || (isPriority && !failure)
  return {
    added: [createOperation(target, 'delete')],
    removed: recordOperations.filter((operation) => !isKept(operation)),
  }
}
