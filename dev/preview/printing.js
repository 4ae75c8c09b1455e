import { files } from './files'
import { photos } from './photos'

const readDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result)
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })

/** A web page cannot write a PDF, so a document is stored as `<localName>.html`, for the browser to print. */
export const printing = {
  supportsPageRule: true,
  findCachedImage: async () => null,

  async encodeImage(uri, options) {
    const response = await fetch(await photos.resizePhoto(uri, options))
    return readDataUri(await response.blob())
  },

  async printToFile(html, localName) {
    await files.copyFile(URL.createObjectURL(new Blob([html], { type: 'text/html' })), `${localName}.html`)
    return files.getUri(`${localName}.html`)
  },
}
