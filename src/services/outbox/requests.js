import { ApiError, TransientError } from '../api/errors'
import { isPhotoOperation } from './operation'

function sendJson(api, { id, type, resource, recordId, action, photo, body }) {
  const options = { body, headers: { 'Idempotency-Key': id } }
  switch (type) {
    case 'create':
      return api.post(`/${resource}`, options)
    case 'update':
      return api.patch(`/${resource}/${recordId}`, options)
    case 'action':
      return api.post(`/${resource}/${recordId}/${action}`, options)
    case 'delete':
      return api.delete(`/${resource}/${recordId}`, options)
    case 'removePhoto':
      return api.delete(`/media/${photo.id}`, options)
  }
}

async function sendFile({ api, files, onProgress }, { id, upload }) {
  if (!(await files.hasFile(upload.localName))) {
    throw new ApiError(0, { code: 'file_missing', message: `The file ${upload.localName} does not exist.` })
  }
  const { path, fields, localName } = upload
  const response = await api.upload(path, {
    localName,
    fields,
    onProgress,
    headers: { 'Idempotency-Key': `${id}:file` },
  })
  return requireId(response, fields.id)
}

function requireId(response, expectedId) {
  if (response?.id === expectedId) return response
  throw new TransientError('unexpected_response', `The response does not have the id ${expectedId}.`)
}

/** Sends `operation` and returns the server's record, which is `{ id, isDeleted: true }` once deleted. */
export async function sendOperation(context, operation) {
  if (operation.upload && !operation.body) return sendFile(context, operation)
  if (operation.upload && !operation.isUploaded) {
    await sendFile(context, operation)
    await context.onUploaded()
  }
  const expectedId = isPhotoOperation(operation) ? operation.photo.id : operation.recordId
  try {
    return requireId(await sendJson(context.api, operation), expectedId)
  } catch (error) {
    const isDeletion = operation.type === 'delete' || operation.type === 'removePhoto'
    if (isDeletion && error.status === 404) return { id: expectedId, isDeleted: true }
    // The server purges a file whose record has not arrived within a week.
    if (operation.isUploaded && error.fieldErrors?.mediaId?.includes('not_found')) {
      return sendOperation(context, { ...operation, isUploaded: false })
    }
    throw error
  }
}
