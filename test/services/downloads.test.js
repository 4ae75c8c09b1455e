import { createApiClient } from '../../src/services/api/client'

async function failDownload(fetch) {
  const onReachability = jest.fn()
  const files = { downloadFile: () => Promise.reject(new Error('The status is 404.')) }
  const adapters = { apiUrl: 'https://localhost', network: { fetch }, files }
  const api = createApiClient({ adapters, onReachability })
  await expect(api.download('/media/1/page-0-zoom', { localName: 'page.webp' })).rejects.toThrow()
  return onReachability
}

it('stays online when a reachable server refuses a download', async () => {
  const onReachability = await failDownload(async () => Response.json({ status: 'ok' }))

  expect(onReachability).not.toHaveBeenCalledWith(false)
})

it('goes offline when a download fails and the server is unreachable', async () => {
  const onReachability = await failDownload(() => Promise.reject(new Error('No connection.')))

  expect(onReachability).toHaveBeenCalledWith(false)
})
