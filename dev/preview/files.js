import { delMany, get, keys, set } from 'idb-keyval'

const storeBlob = (localName, blob) =>
  set(localName, new File([blob], localName.split('/').pop(), { type: blob.type }))

function postForm(url, form, { headers, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('POST', url)
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value))
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total)
    request.onload = () => resolve({ status: request.status, body: request.responseText })
    request.onerror = request.onabort = () => reject(new Error(`POST ${url} failed.`))
    signal.addEventListener('abort', () => request.abort())
    request.send(form)
  })
}

/** Keeps files in IndexedDB, so that they survive a reload. A URI ends in `#<file name>`. */
export const files = {
  async getUri(localName) {
    const file = await get(localName)
    return file ? `${URL.createObjectURL(file)}#${encodeURIComponent(file.name)}` : `missing:${localName}`
  },

  hasFile: async (localName) => Boolean(await get(localName)),

  copyFile: async (sourceUri, localName) => storeBlob(localName, await (await fetch(sourceUri)).blob()),

  async listDirectory(name) {
    const localNames = (await keys()).filter((localName) => localName.startsWith(`${name}/`))
    return [...new Set(localNames.map((localName) => localName.slice(name.length).split('/')[1]))]
  },

  deleteDirectory: async (name) =>
    delMany((await keys()).filter((localName) => localName.startsWith(`${name}/`))),

  async uploadFile(localName, url, { fields, ...options }) {
    const form = new FormData()
    Object.entries(fields).forEach(([name, value]) => form.append(name, value))
    form.append('file', await get(localName))
    return postForm(url, form, options)
  },

  async downloadFile(url, localName, { headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal })
    if (!response.ok) throw new Error(`GET ${url} answered with status ${response.status}.`)
    await storeBlob(localName, await response.blob())
    onProgress(1)
  },
}
