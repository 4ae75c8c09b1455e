/** The server refused the request. `fieldErrors` maps each field name to its error codes. */
export class ApiError extends Error {
  constructor(status, { code, message, fieldErrors = {} }) {
    super(message)
    this.name = 'ApiError'
    this.status = status
    this.code = code
    this.fieldErrors = fieldErrors
  }
}

/**
 * The request may succeed later, and may already have been applied.
 * `code` is `network`, `timeout`, `server_error`, `throttled`, `upload_interrupted` or `unexpected_response`.
 * `options.serverCode` is the code in a 5xx response's body, which may name the cause.
 */
export class TransientError extends Error {
  constructor(code, message, options) {
    super(message, options)
    this.name = 'TransientError'
    this.code = code
    this.serverCode = options?.serverCode
  }
}
