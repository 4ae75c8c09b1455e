const MEGABYTE = 1024 * 1024
const GIGABYTE = 1024 * MEGABYTE
const MAX_DRAWING_BYTES = 100 * MEGABYTE

const CAD_EXTENSIONS = ['.dwg', '.dxf']
const SUPPORTED_EXTENSIONS = ['.pdf', '.jpg', '.jpeg', '.png', '.webp', '.heic', '.heif']
const SUPPORTED_MIME_TYPE = /^(application\/pdf|image\/(jpeg|png|webp|heic|heif))$/

/** Returns the lower-case extension with its dot, or an empty string. The ".2" of "Plan v1.2" is none. */
export const getExtension = (fileName) => fileName.match(/\.3?[a-z]\w{1,4}$/i)?.[0].toLowerCase() ?? ''

/** Returns the error code of a picked file that the server would refuse, or null. */
export function getFileErrorCode({ name, mimeType = '', byteCount }) {
  const extension = getExtension(name)
  if (CAD_EXTENSIONS.includes(extension)) return 'drawing_dwg'
  // Chat apps save files without an extension. The server identifies those by their content.
  if (extension && !SUPPORTED_EXTENSIONS.includes(extension) && !SUPPORTED_MIME_TYPE.test(mimeType)) {
    return 'drawing_unsupported'
  }
  if (byteCount === 0) return 'empty'
  return byteCount > MAX_DRAWING_BYTES ? 'drawing_too_large' : null
}

/** Returns the `{ number, title }` that a name such as "A-101_Ground_floor.pdf" suggests. */
export function parseDrawingName(fileName) {
  const stem = fileName.slice(0, fileName.length - getExtension(fileName).length).replaceAll('_', ' ')
  const [, number = '', title = stem] = stem.match(/^([a-z]{1,3}[-.]?\d[\w.-]*)[\s-]+(\S.*)$/i) ?? []
  return { number, title: title.trim() }
}

export function formatByteCount(byteCount) {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / 1024)} KB`
  if (byteCount < GIGABYTE) return `${(byteCount / MEGABYTE).toFixed(1)} MB`
  return `${(byteCount / GIGABYTE).toFixed(1)} GB`
}
