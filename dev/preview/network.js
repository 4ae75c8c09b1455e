export const network = {
  fetch: (request) => fetch(request),
  createSocket: (url) => new WebSocket(url),

  subscribe(listener) {
    const controller = new AbortController()
    window.addEventListener('online', () => listener(true), controller)
    window.addEventListener('offline', () => listener(false), controller)
    return () => controller.abort()
  },
}
