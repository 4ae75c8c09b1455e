import { File } from 'expo-file-system'
import { Image } from 'expo-image'
import * as Print from 'expo-print'
import { Platform } from 'react-native'
import { files } from './files'
import { photos } from './photos'

/** Resolves with `readFile(file)`, and deletes the temporary file at `uri` in any case. */
async function consumeFile(uri, readFile) {
  const file = new File(uri)
  try {
    return await readFile(file)
  } finally {
    file.delete()
  }
}

export const printing = {
  // Android ignores the `margins` option and takes margins from `@page`. iOS takes them from the option.
  supportsPageRule: Platform.OS === 'android',

  /** Returns the file URI of the image that expo-image has cached under `cacheKey`, or null. */
  async findCachedImage(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey)
    return path ? `file://${path}` : null
  },

  /** Returns the image at `uri` upright, as a data URI. `options` are `resizePhoto`'s. */
  async encodeImage(uri, options) {
    const encodeFile = async (file) => `data:${file.type};base64,${await file.base64()}`
    return consumeFile(await photos.resizePhoto(uri, options), encodeFile)
  },

  /** Prints `html` to the PDF `localName` and returns its URI. `page` is `{ width, height, margins }` in points. */
  async printToFile(html, localName, page) {
    // Without `textZoom`, Android's WebView applies the phone's font scale to the document.
    const { uri } = await Print.printToFileAsync({ html, ...page, textZoom: 100 })
    await consumeFile(uri, (file) => files.copyFile(file.uri, localName))
    return files.getUri(localName)
  },
}
