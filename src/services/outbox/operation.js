/**
 * One unsent write, stored as it is described here. Any change to this shape but a new optional property
 * needs a new FORMAT_VERSION and a migration in `storage.js`.
 *
 * @typedef {object} Operation
 * @property {string} id Also the request's `Idempotency-Key`.
 * @property {number} sequence Position in the outbox.
 * @property {string} createdAt
 * @property {'create'|'update'|'action'|'delete'|'addPhoto'|'removePhoto'} type
 * @property {string} resource The collection's name in routes, such as `extra-work`.
 * @property {string} projectId
 * @property {string} recordId For a photo operation, the record that has the photo.
 * @property {string} title Names the record on the Sync screen.
 * @property {string[]} [parentIds] Records, besides the project, that must be created first.
 * @property {object} [body] The JSON body. A `create` without one consists of its upload alone.
 * @property {object} [localValues] Fields that are shown until the server answers, and never sent.
 * @property {string} [action] The last path segment of an `action`.
 * @property {{id: string, side: string}} [photo]
 * @property {{path: string, fields: object, localName: string}} [upload] A file that is sent first.
 * @property {boolean} [isUploaded] The file has arrived, and only `body` remains to be sent.
 * @property {boolean} [isHeld] Not sent until `release`, or until the app restarts.
 * @property {boolean} [isPriority] Sent ahead of all other operations, once its record and parents are created.
 * @property {string[]} [createFields] Fields of an `update` that its record's unsent create also sends.
 * @property {{code: string, fieldErrors: object}} [failure] Why the server refused it.
 */
export const FORMAT_VERSION = 1

export const isPhotoOperation = ({ type }) => type === 'addPhoto' || type === 'removePhoto'

/** Returns whether `operation` must wait for `earlierOperation`. */
export function dependsOn(operation, earlierOperation) {
  if (operation.recordId === earlierOperation.recordId) {
    if (operation.isPriority) return earlierOperation.type === 'create'
    const areBothPhotos = isPhotoOperation(operation) && isPhotoOperation(earlierOperation)
    return !areBothPhotos || operation.photo.id === earlierOperation.photo.id
  }
  const parentIds = [operation.projectId, ...(operation.parentIds ?? [])]
  return earlierOperation.type === 'create' && parentIds.includes(earlierOperation.recordId)
}

/** Returns `operation` as it is sent. The updates are still sent, because the create may be a replay. */
export function applyCreateFields(operations, operation) {
  if (operation.type !== 'create') return operation
  const entries = operations
    .filter(({ recordId, createFields }) => recordId === operation.recordId && createFields)
    .flatMap(({ body, createFields }) => Object.entries(body).filter(([name]) => createFields.includes(name)))
  if (entries.length === 0) return operation
  return { ...operation, body: { ...operation.body, ...Object.fromEntries(entries) } }
}

/** Returns `operation` and, if it is a create, everything that cannot succeed without its record. */
export function collectDiscardedOperations(operations, operation) {
  const discarded = [operation]
  for (const candidate of operations.filter(({ sequence }) => sequence > operation.sequence)) {
    if (discarded.some((earlier) => earlier.type === 'create' && dependsOn(candidate, earlier)))
      discarded.push(candidate)
  }
  return discarded
}
