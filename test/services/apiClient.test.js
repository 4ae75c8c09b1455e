import { REQUEST_TIMEOUT_MS } from '../../src/constants/config'
import { createApiClient } from '../../src/services/api/client'
import { installFakeTimers } from './outboxHarness'

const fetchUntilAborted = ({ signal }) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)))

beforeEach(installFakeTimers)
afterEach(() => jest.useRealTimers())

it('rejects with timeout when a request has no response in REQUEST_TIMEOUT_MS', async () => {
  const adapters = { apiUrl: 'http://localhost', network: { fetch: fetchUntilAborted } }
  const onError = jest.fn()
  createApiClient({ adapters }).get('/me').catch(onError)
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1)
  expect(onError).not.toHaveBeenCalled()

  await jest.advanceTimersByTimeAsync(1)

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }))
})
