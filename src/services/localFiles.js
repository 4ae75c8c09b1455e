import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from '../constants/config'
import { sanitizeFileName } from '../utils/text'

// A `localName` is `<area>/<directory>/<file name>`, relative to the document directory, which an iOS
// update moves. The `unsent` area belongs to drafts and the outbox; `downloads` is cleared with the caches.
export const UNSENT_AREA = 'unsent'
export const DOWNLOADS_AREA = 'downloads'

export const getDownloadName = (key, fileName) => `${DOWNLOADS_AREA}/${key}/${sanitizeFileName(fileName)}`

/** Copies a picked file out of the cache that the system purges, and returns its `localName`. */
export async function importFile({ files, device }, sourceUri, fileName) {
  const localName = `${UNSENT_AREA}/${device.createId()}/${sanitizeFileName(fileName)}`
  await files.copyFile(sourceUri, localName)
  return localName
}

/** Resizes and stores a picked photo, and returns it as forms and the outbox take it. */
export async function importPhoto(adapters, sourceUri, side = 'general') {
  const resizedUri = await adapters.photos.resizePhoto(sourceUri, {
    longEdge: PHOTO_LONG_EDGE,
    quality: PHOTO_QUALITY,
  })
  const fileName = resizedUri.endsWith('.webp') ? 'photo.webp' : 'photo.jpg'
  return {
    id: adapters.device.createId(),
    side,
    localName: await importFile(adapters, resizedUri, fileName),
  }
}

export const deleteLocalFile = (files, localName) => files.deleteDirectory(localName.replace(/\/[^/]*$/, ''))
