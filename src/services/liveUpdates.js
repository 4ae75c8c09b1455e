import { computeBackoffMs } from '../utils/async'

const PING_INTERVAL_MS = 25_000
const MAX_RECONNECT_DELAY_MS = 30_000
const SESSION_ENDED_CODE = 4401

/**
 * Keeps a WebSocket open and calls `onChange({ resource, projectId })` for each change on the server.
 * Calls `onResync` when changes may have been missed. Returns the function that stops it.
 */
export function startLiveUpdates({ adapters, connection, token, onChange, onResync }) {
  let socket
  let reconnectTimer
  let failureCount = 0
  let isAwaitingMessage = false

  const sendMessage = (message) => socket.send(JSON.stringify(message))

  function disconnect() {
    clearTimeout(reconnectTimer)
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    socket = null
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data)
    isAwaitingMessage = false
    if (message.type === 'change') onChange(message)
    if (message.type === 'ready') {
      failureCount = 0
      onResync()
    }
  }

  function handleClose({ code }) {
    disconnect()
    // The refetch gets the 401 that signs the member out.
    if (code === SESSION_ENDED_CODE) onResync()
    failureCount += 1
    reconnectTimer = setTimeout(connect, computeBackoffMs(failureCount, MAX_RECONNECT_DELAY_MS))
  }

  function connect() {
    disconnect()
    isAwaitingMessage = false
    socket = adapters.network.createSocket(`${adapters.apiUrl.replace(/^http/, 'ws')}/live`)
    socket.onopen = () => sendMessage({ type: 'authenticate', token })
    socket.onmessage = handleMessage
    socket.onclose = handleClose
  }

  // A phone that changes network leaves its socket open but dead, which only a missing pong reveals.
  function checkSocket() {
    if (!socket) return
    if (isAwaitingMessage) return connect()
    isAwaitingMessage = true
    if (socket.readyState === socket.OPEN) sendMessage({ type: 'ping' })
  }

  connect()
  const pingTimer = setInterval(checkSocket, PING_INTERVAL_MS)
  const unsubscribe = connection.subscribeToReconnect(connect)

  return () => {
    unsubscribe()
    clearInterval(pingTimer)
    disconnect()
  }
}
