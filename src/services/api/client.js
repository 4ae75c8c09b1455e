import createClient from 'openapi-fetch'
import { REQUEST_TIMEOUT_MS, UPLOAD_STALL_TIMEOUT_MS } from '../../constants/config'
import { TransientError } from './errors'
import { interpretResponse, parseJson } from './responses'

const MAX_PAGE_SIZE = 500

export const getCursor = (nextUrl) => (nextUrl ? new URL(nextUrl).searchParams.get('cursor') : null)

/**
 * Returns a client that is bound to one session `token`, so that one member's request can never be sent
 * as another's. Paths and options are openapi-fetch's. A failure throws ApiError or TransientError.
 */
export function createApiClient({ adapters, token, onReachability, onUnauthorized }) {
  const { apiUrl, network, files } = adapters
  const sessionHeaders = token ? { Authorization: `Bearer ${token}` } : {}
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch: network.fetch, headers: sessionHeaders })

  /** Runs `transfer(signal, restartTimeout)`, and aborts it after `timeoutMs` without a restart. */
  async function runTransfer(timeoutMs, transfer) {
    const controller = new AbortController()
    let timer
    const restartTimeout = () => {
      clearTimeout(timer)
      timer = setTimeout(() => controller.abort(), timeoutMs)
    }
    restartTimeout()
    try {
      return await transfer(controller.signal, restartTimeout)
    } catch (cause) {
      if (controller.signal.aborted) throw new TransientError('timeout', `No response in ${timeoutMs} ms.`)
      throw new TransientError('network', `The request failed: ${cause.message}`, { cause })
    } finally {
      clearTimeout(timer)
    }
  }

  function reportTransferError(error) {
    if (error.code === 'network') onReachability(false)
    throw error
  }

  /** A server or proxy that refuses an upload before reading it closes the socket, as a lost signal does. */
  async function reportUploadError(error) {
    if (error.code !== 'network') throw error
    await request('get', '/health').catch(() => reportTransferError(error))
    throw new TransientError('upload_interrupted', 'The upload failed while the server was reachable.', {
      cause: error,
    })
  }

  /** A download also throws on an HTTP error status, so only a second request shows a lost connection. */
  async function reportDownloadError(error) {
    if (error.code === 'network') await request('get', '/health')
    throw error
  }

  function handleResponse(status, body) {
    if (body?.code || (body && status < 300)) onReachability(true)
    if (status === 401 && body?.code) onUnauthorized?.()
    return interpretResponse(status, body)
  }

  async function request(method, path, options) {
    const { response, data, error } = await runTransfer(REQUEST_TIMEOUT_MS, (signal) =>
      client.request(method, path, { ...options, parseAs: 'text', signal }),
    ).catch(reportTransferError)
    return handleResponse(response.status, response.ok ? parseJson(data) : error)
  }

  /** Posts the stored file `localName` as the multipart field `file`. `onProgress` receives 0 to 1. */
  async function upload(path, { localName, fields, headers, onProgress }) {
    const { status, body } = await runTransfer(UPLOAD_STALL_TIMEOUT_MS, (signal, restartTimeout) =>
      files.uploadFile(localName, apiUrl + path, {
        fields,
        headers: { ...sessionHeaders, ...headers },
        signal,
        onProgress: (fraction) => {
          restartTimeout()
          onProgress?.(fraction)
        },
      }),
    ).catch(reportUploadError)
    return handleResponse(status, parseJson(body))
  }

  /** Stores the server's file at `path` as `localName`. `onProgress` receives 0 to 1. */
  const download = (path, { localName, onProgress }) =>
    runTransfer(UPLOAD_STALL_TIMEOUT_MS, (signal, restartTimeout) =>
      files.downloadFile(apiUrl + path, localName, {
        headers: sessionHeaders,
        signal,
        onProgress: (fraction) => {
          restartTimeout()
          onProgress?.(fraction)
        },
      }),
    ).catch(reportDownloadError)

  /** Returns the records of every page of the collection at `path`. */
  async function getAll(path, query) {
    const records = []
    let cursor
    do {
      const page = await request('get', path, {
        params: { query: { ...query, cursor, pageSize: MAX_PAGE_SIZE } },
      })
      records.push(...page.results)
      cursor = getCursor(page.next)
    } while (cursor)
    return records
  }

  return {
    get: (path, options) => request('get', path, options),
    post: (path, options) => request('post', path, options),
    put: (path, options) => request('put', path, options),
    patch: (path, options) => request('patch', path, options),
    delete: (path, options) => request('delete', path, options),
    getAll,
    upload,
    download,
    getImageSource: (path) => ({ uri: apiUrl + path, headers: sessionHeaders, cacheKey: path }),
  }
}
