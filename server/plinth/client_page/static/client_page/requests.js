import { showToast } from './messages.js'

const IDLE_TIMEOUT_MS = 30000
const POLL_INTERVAL_MS = 2000
const MAX_POLL_COUNT = 30

const { linkPath, maxPhotoBytes } = document.body.dataset
const idsByPayload = new Map()

/** `code` is the server's error code or `network_error`, and is the key of its message. */
export class RequestError extends Error {
  constructor(code) {
    super(`The request failed with the code ${code}.`)
    this.code = code
  }
}

export function getItemUrl(itemType, itemId) {
  return `${linkPath}?item=${itemType}:${itemId}`
}

/** Rejects after `IDLE_TIMEOUT_MS` without progress. `fetch` cannot report upload progress. */
function sendRequest(request, body, onProgress) {
  return new Promise((resolve, reject) => {
    let timer
    const restartTimer = () => {
      clearTimeout(timer)
      timer = setTimeout(() => request.abort(), IDLE_TIMEOUT_MS)
    }
    request.upload.onprogress = (event) => {
      restartTimer()
      onProgress?.(event.loaded / event.total)
    }
    request.onloadend = () => {
      clearTimeout(timer)
      if (request.status === 0) reject(new RequestError('network_error'))
      else resolve(request)
    }
    restartTimer()
    request.send(body)
  })
}

async function postValues(path, values, onProgress) {
  const request = new XMLHttpRequest()
  request.open('POST', `${linkPath}/${path}`)
  request.responseType = 'json'
  let body = new FormData()
  if (values.file) {
    if (values.file.size > Number(maxPhotoBytes)) throw new RequestError('photo_too_large')
    for (const [name, value] of Object.entries(values)) body.append(name, value)
  } else {
    request.setRequestHeader('Content-Type', 'application/json')
    body = JSON.stringify(values)
  }
  const { status, response } = await sendRequest(request, body, onProgress)
  // A captive portal answers 200 with HTML, which parses to null.
  if (status === 200 && !response?.id) throw new RequestError('network_error')
  if (status !== 200) throw new RequestError(response?.code ?? 'server_error')
}

function generateId() {
  // `crypto.randomUUID` is missing from older browsers and from pages served without TLS.
  const bytes = crypto.getRandomValues(new Uint8Array(16))
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')
}

/** Sends a write. A retry of the same `values` has the same id, so that the server saves them once. */
export async function sendWrite(path, values, onProgress) {
  const { file } = values
  const payload = JSON.stringify([path, values, file?.name, file?.size, file?.lastModified])
  if (!idsByPayload.has(payload)) idsByPayload.set(payload, generateId())
  await postValues(path, { ...values, id: idsByPayload.get(payload) }, onProgress)
  idsByPayload.delete(payload)
}

export async function fetchDocument(url) {
  const request = new XMLHttpRequest()
  request.open('GET', url)
  request.responseType = 'document'
  const { status, response } = await sendRequest(request)
  if (status !== 200) throw new RequestError(status === 404 ? 'not_found' : 'server_error')
  return response
}

/** Replaces each `data-region` element that the page at `url` also has, and polls while a photo is processed. */
async function refreshRegions(url, pollCount = 0) {
  const freshDocument = await fetchDocument(url)
  const selector = pollCount === 0 ? '[data-region]' : '.photos[data-region]'
  for (const region of document.querySelectorAll(selector)) {
    const freshRegion = freshDocument.querySelector(`[data-region="${region.dataset.region}"]`)
    if (freshRegion && !freshRegion.isEqualNode(region)) region.replaceWith(freshRegion.cloneNode(true))
  }
  document.dispatchEvent(new Event('regionsrefreshed'))
  if (freshDocument.querySelector('[data-status="processing"]') && pollCount < MAX_POLL_COUNT) {
    setTimeout(() => refreshOrNotify(url, pollCount + 1), POLL_INTERVAL_MS)
  }
}

function refreshOrNotify(url, pollCount) {
  return refreshRegions(url, pollCount).catch(() => showToast('saved_not_refreshed'))
}

/** Confirms a saved write with the message `messageKey`, and shows its result from the page at `url`. */
export function showSavedWrite(messageKey, url = location.href) {
  showToast(messageKey)
  return refreshOrNotify(url)
}
