import { Image } from 'expo-image'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

const getUris = (result) => result?.assets?.map((asset) => asset.uri) ?? []

/** The pickers resolve with the URIs of the chosen photos, which is an empty array after a cancel. */
export const photos = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  takePhoto: async () => getUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),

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

  /** Returns the URI of an upright JPEG whose longer side is at most `longEdge`. */
  async resizePhoto(uri, { longEdge, quality }) {
    const context = ImageManipulator.manipulate(uri)
    const original = await context.renderAsync()
    const scale = Math.min(1, longEdge / Math.max(original.width, original.height))
    const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync()
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })
    // A decoded 12-megapixel photo takes 48 MB, which the garbage collector would free too late.
    for (const nativeObject of [original, resized, context]) nativeObject.release()
    return result.uri
  },

  clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
}
