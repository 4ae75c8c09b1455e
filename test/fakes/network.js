/** Routes requests to `server`. `sockets` holds each WebSocket that the app has opened. */
export function createFakeNetwork(server) {
  const listeners = new Set()
  const sockets = []

  return {
    sockets,

    async fetch(request) {
      const text = await request.text()
      const { method, url, headers } = request
      return server.send({ method, url, headers, body: text ? JSON.parse(text) : undefined })
    },

    createSocket() {
      sockets.push({ OPEN: 1, readyState: 1, send: jest.fn(), close: jest.fn() })
      return sockets.at(-1)
    },

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    setConnected(isConnected) {
      server.isOnline = isConnected
      listeners.forEach((listener) => listener(isConnected))
    },

    receiveMessage: (message) => sockets.at(-1).onmessage({ data: JSON.stringify(message) }),
  }
}
