import { Directory, File, Paths, UploadType } from 'expo-file-system'

const getFile = (localName) => new File(Paths.document, localName)

function prepareFile(localName) {
  const file = getFile(localName)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

/** Files in the document directory, addressed by `localName`. */
export const files = {
  getUri: async (localName) => getFile(localName).uri,
  hasFile: async (localName) => getFile(localName).exists,
  copyFile: (sourceUri, localName) => new File(sourceUri).copy(prepareFile(localName), { overwrite: true }),

  /** Returns the names of the entries of the directory `name`, which need not exist. */
  async listDirectory(name) {
    const directory = new Directory(Paths.document, name)
    return directory.exists ? directory.list().map((entry) => entry.name) : []
  },

  async deleteDirectory(name) {
    const directory = new Directory(Paths.document, name)
    if (directory.exists) directory.delete()
  },

  /** Resolves with `{ status, body }` for any HTTP status. The file is streamed, never held in memory. */
  uploadFile: (localName, url, { fields, headers, signal, onProgress }) =>
    getFile(localName).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      // A background session waits silently for a connection, which would hide the failure from the outbox.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  /** The file appears under `localName` only when it is complete. */
  async downloadFile(url, localName, { headers, signal, onProgress }) {
    const partialFile = await File.downloadFileAsync(url, prepareFile(`${localName}.partial`), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    })
    await partialFile.move(getFile(localName), { overwrite: true })
  },
}
