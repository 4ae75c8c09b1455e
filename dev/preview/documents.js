import { chooseFiles } from './chooseFiles'

async function chooseDocument(accept) {
  const [file] = await chooseFiles({ accept })
  if (!file) return null
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, byteCount: file.size }
}

export const documents = {
  pickFile: () => chooseDocument(''),
  pickImage: () => chooseDocument('image/*'),
}
