import { DOWNLOADS_AREA, getDownloadName } from '../services/localFiles'

const WORKER_COUNT = 4
const JPEG_QUALITY = 0.6
// 160,000 base64 characters are 120 kB, so that 20 large photos stay under 3 MB with the fonts.
const ENCODING_BY_SIZE = {
  large: { longEdge: 900, maxUriLength: 160_000, urlField: 'mediumUrl' },
  small: { longEdge: 400, maxUriLength: 48_000, urlField: 'thumbnailUrl' },
}
const RETAINED_DIRECTORY_KEY = 'report-images/retained'
const FALLBACK_URL_FIELDS = ['url', 'mediumUrl', 'thumbnailUrl']

/** Returns a function that resolves with a file URI of `photo`, or null if it is unavailable. */
function createPhotoLocator({ api, adapters: { files, printing } }, directoryKey) {
  let hasTimedOut = false

  async function downloadPhoto(photo, url) {
    const localName = getDownloadName(
      photo.isRetained ? RETAINED_DIRECTORY_KEY : directoryKey,
      `${photo.id}.jpg`,
    )
    if (await files.hasFile(localName)) return files.getUri(localName)
    // After one timeout, waiting for each remaining photo would take minutes.
    if (hasTimedOut) return null
    try {
      await api.download(url, { localName })
      return files.getUri(localName)
    } catch (error) {
      hasTimedOut ||= error.code === 'timeout'
      return null
    }
  }

  async function findAnyCachedCopy(photo) {
    const urls = FALLBACK_URL_FIELDS.map((urlField) => photo[urlField]).filter(Boolean)
    return (await Promise.all(urls.map(printing.findCachedImage))).find(Boolean)
  }

  return async (photo, urlField) => {
    if (photo.localName) return files.getUri(photo.localName)
    if (photo.status === 'processing' || photo.status === 'failed') return null
    const url = photo[urlField]
    return (
      (await printing.findCachedImage(url)) ?? (await downloadPhoto(photo, url)) ?? findAnyCachedCopy(photo)
    )
  }
}

async function encodeWithinLimit(printing, fileUri, { longEdge, maxUriLength }) {
  const dataUri = await printing.encodeImage(fileUri, { longEdge, quality: JPEG_QUALITY })
  if (dataUri.length <= maxUriLength) return dataUri
  // A JPEG's size is roughly proportional to its pixel count.
  const reducedEdge = Math.floor(longEdge * Math.sqrt(maxUriLength / dataUri.length))
  return printing.encodeImage(fileUri, { longEdge: reducedEdge, quality: JPEG_QUALITY })
}

/**
 * Returns a map from photo id to JPEG data URI for `requests` of `{ photo, size }`, because iOS prints
 * only inlined images. The map omits a photo that cannot be fetched or decoded. A download is
 * deleted afterwards, unless its photo `isRetained` for documents that are printed offline.
 */
export async function loadImages(services, requests, { signal, onProgress }) {
  const { device, files, printing } = services.adapters
  const directoryKey = `report-images/${device.createId()}`
  const locatePhoto = createPhotoLocator(services, directoryKey)
  const imageUriById = new Map()
  const queue = [...requests]
  let doneCount = 0

  async function processQueue() {
    while (queue.length > 0 && !signal.aborted) {
      const { photo, size } = queue.shift()
      const encoding = ENCODING_BY_SIZE[size]
      const dataUri = await locatePhoto(photo, encoding.urlField)
        .then((fileUri) => fileUri && encodeWithinLimit(printing, fileUri, encoding))
        .catch(() => null)
      if (dataUri) imageUriById.set(photo.id, dataUri)
      doneCount += 1
      onProgress(doneCount / requests.length)
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, processQueue))
  await files.deleteDirectory(`${DOWNLOADS_AREA}/${directoryKey}`)
  return imageUriById
}
