import { Image } from 'expo-image'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { Platform } from 'react-native'

const getUris = (result) => result?.assets?.map((asset) => asset.uri) ?? []

// Android's JPEG encoder turns transparent pixels black. WebP keeps them, and the server draws them white.
const getSaveFormat = (uri) =>
  Platform.OS === 'android' && uri.endsWith('.png') ? SaveFormat.WEBP : SaveFormat.JPEG

// Android 7 to 9 also ask for the storage permission when the camera opens.
function rethrowCameraError(error) {
  if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error
  throw Object.assign(new Error('WRITE_EXTERNAL_STORAGE was denied.', { cause: error }), {
    code: 'storage_denied',
  })
}

/** The pickers resolve with the URIs of the chosen photos, which is an empty array after a cancel. */
export const photos = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  takePhoto: () => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }).then(getUris, rethrowCameraError),

  /** `limit` must be at least 1: the picker reads 0 as unlimited. */
  pickPhotos: async (limit) =>
    getUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        orderedSelection: true,
        selectionLimit: limit,
      }),
    ),

  /** Returns what a picker produced while Android had killed the app behind it. */
  getInterruptedPhotos: async () => getUris(await ImagePicker.getPendingResultAsync()),

  /** Returns the URI of an upright image whose longer side is at most `longEdge`: a JPEG, or a WebP on Android for a PNG. */
  async resizePhoto(uri, { longEdge, quality }) {
    const context = ImageManipulator.manipulate(uri)
    let original, resized
    try {
      original = await context.renderAsync()
      const scale = Math.min(1, longEdge / Math.max(original.width, original.height))
      // Without `height`, iOS computes a fractional one and leaves the last pixel row partly blank.
      const size = { width: Math.round(original.width * scale), height: Math.round(original.height * scale) }
      resized = await context.resize(size).renderAsync()
      return (await resized.saveAsync({ format: getSaveFormat(uri), compress: quality })).uri
    } finally {
      // A decoded 12-megapixel photo takes 48 MB, which the garbage collector would free too late.
      for (const nativeObject of [original, resized, context]) nativeObject?.release()
    }
  },

  clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
}
