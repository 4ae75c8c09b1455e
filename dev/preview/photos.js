import { chooseFiles } from './chooseFiles'

async function choosePhotos(limit) {
  const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: limit > 1 })
  return chosenFiles.slice(0, limit).map((file) => URL.createObjectURL(file))
}

export const photos = {
  requestCameraPermission: async () => true,
  takePhoto: () => choosePhotos(1),
  pickPhotos: choosePhotos,
  getInterruptedPhotos: async () => [],

  async resizePhoto(uri, { longEdge, quality }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob())
    const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height))
    const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale))
    const context = canvas.getContext('2d')
    context.fillStyle = 'white'
    context.fillRect(0, 0, canvas.width, canvas.height)
    context.imageSmoothingQuality = 'high'
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }))
  },

  async clearImageCache() {},
}
