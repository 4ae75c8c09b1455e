import { ApiError, TransientError } from './errors'

export function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** Returns the parsed `body` of a success, or throws. A captive portal's page is never taken for an answer. */
export function interpretResponse(status, body) {
  if (status === 204) return null
  if (status >= 500)
    throw new TransientError('server_error', `The server answered with status ${status}.`, {
      serverCode: body?.code,
    })
  if (status === 429) throw new TransientError('throttled', 'The server answered with status 429.')
  if (status >= 400 && body?.code) throw new ApiError(status, body)
  if (status === 413)
    throw new ApiError(status, { code: 'body_too_large', message: 'A proxy refused the size.' })
  if (status < 300 && body && typeof body === 'object') return body
  throw new TransientError('unexpected_response', `The response with status ${status} is not the API's JSON.`)
}
