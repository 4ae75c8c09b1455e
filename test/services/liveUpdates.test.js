import { startLiveUpdates } from '../../src/services/liveUpdates'
import { createFakeNetwork } from '../fakes/network'

let network
let listeners
let stop

beforeEach(() => {
  jest.useFakeTimers()
  network = createFakeNetwork({})
  listeners = { onChange: jest.fn(), onResync: jest.fn() }
  const connection = { subscribeToReconnect: () => () => {} }
  stop = startLiveUpdates({
    adapters: { apiUrl: 'https://localhost', network },
    connection,
    token: 'secret',
    ...listeners,
  })
})

afterEach(() => {
  stop()
  jest.useRealTimers()
})

it('sends the token in its first message', () => {
  network.sockets[0].onopen()

  expect(network.sockets[0].send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}')
})

it('reports a change', () => {
  network.receiveMessage({ type: 'change', resource: 'snags', projectId: 'a' })

  expect(listeners.onChange).toHaveBeenCalledWith(
    expect.objectContaining({ resource: 'snags', projectId: 'a' }),
  )
})

it('reconnects after a close, and reports the gap', () => {
  network.sockets[0].onclose({ code: 1006 })
  jest.advanceTimersByTime(1000)
  network.receiveMessage({ type: 'ready' })

  expect([network.sockets.length, listeners.onResync.mock.calls.length]).toEqual([2, 1])
})

it('replaces a socket that does not answer a ping', () => {
  jest.advanceTimersByTime(50_000)

  expect(network.sockets).toHaveLength(2)
})
