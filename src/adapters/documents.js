import { getDocumentAsync } from 'expo-document-picker'
import { launchImageLibraryAsync } from 'expo-image-picker'

/** The pickers resolve with `{ uri, name, mimeType, byteCount }`, or null after a cancel. The last two may be absent. */
export const documents = {
  /** Every type can be chosen, so that a DWG gets an explanation instead of being greyed out. */
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0]
    return asset
      ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType, byteCount: asset.size }
      : null
  },

  /** Returns an image of the photo library at its full size. */
  async pickImage() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })).assets?.[0]
    if (!asset) return null
    const name = asset.fileName ?? asset.uri.split('/').pop()
    return { uri: asset.uri, name, mimeType: asset.mimeType, byteCount: asset.fileSize }
  },
}
