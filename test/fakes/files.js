/** Files whose content is the URI that they were copied from. `contentByName` is the document directory. */
export function createFakeFiles(server) {
  const contentByName = new Map()
  const files = {
    contentByName,
    documentUri: 'file:///documents',
    getUri: async (localName) => `${files.documentUri}/${localName}`,
    hasFile: async (localName) => contentByName.has(localName),
    copyFile: async (sourceUri, localName) => void contentByName.set(localName, sourceUri),
    downloadFile: async (url, localName) => void contentByName.set(localName, url),

    async listDirectory(name) {
      const localNames = [...contentByName.keys()].filter((localName) => localName.startsWith(`${name}/`))
      return [...new Set(localNames.map((localName) => localName.slice(name.length).split('/')[1]))]
    },

    async deleteDirectory(name) {
      for (const localName of [...contentByName.keys()]) {
        if (localName.startsWith(`${name}/`)) contentByName.delete(localName)
      }
    },

    async uploadFile(localName, url, { fields, headers }) {
      const body = { ...fields, file: contentByName.get(localName) }
      const response = await server.send({ method: 'POST', url, headers: new Headers(headers), body })
      return { status: response.status, body: await response.text() }
    },
  }
  return files
}
