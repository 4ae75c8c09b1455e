import NetInfo from '@react-native-community/netinfo'

export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  })
  return {
    fetch: (request) => fetch(request),
    createSocket: (url) => new WebSocket(url),
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  }
}
