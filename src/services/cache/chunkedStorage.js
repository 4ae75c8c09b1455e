// Android fails to read a row over about 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8.
const CHUNK_LENGTH = 300_000

const isHighSurrogate = (codeUnit) => codeUnit >= 0xd800 && codeUnit <= 0xdbff

function splitIntoChunks(text) {
  const chunks = []
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + CHUNK_LENGTH
    chunks.push(text.slice(start, isHighSurrogate(text.charCodeAt(end - 1)) ? end - 1 : end))
  }
  return chunks
}

/** Wraps `storage` so that one value spans as many rows under 1 MB as it needs. */
export function createChunkedStorage(storage) {
  const getChunkKey = (key, index) => `${key}:${index}`
  const listChunkKeys = async (key) =>
    (await storage.getAllKeys()).filter((storedKey) => storedKey.startsWith(`${key}:`))

  return {
    async getItem(key) {
      const chunkKeys = (await listChunkKeys(key)).map((_, index) => getChunkKey(key, index))
      const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)))
      return chunks.join('') || null
    },

    async setItem(key, value) {
      const rows = splitIntoChunks(value).map((chunk, index) => [getChunkKey(key, index), chunk])
      const unusedKeys = (await listChunkKeys(key)).filter(
        (chunkKey) => !rows.some(([rowKey]) => rowKey === chunkKey),
      )
      await storage.multiSet(rows)
      if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys)
    },

    async removeItem(key) {
      const chunkKeys = await listChunkKeys(key)
      if (chunkKeys.length > 0) await storage.multiRemove(chunkKeys)
    },
  }
}
