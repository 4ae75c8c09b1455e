/** `tapAlert(data)` and `changeToken(token)` act as the phone does. A tap without a listener is kept. */
export function createFakePush() {
  let token = 'a1'
  let lastTap = null
  let tokenListener = null
  let tapListener = null

  function tapAlert(data) {
    lastTap = tapListener ? null : data
    tapListener?.(data)
  }

  return {
    platform: 'ios',
    isSupported: true,
    hasPermission: jest.fn().mockResolvedValue(true),
    requestPermission: jest.fn().mockResolvedValue(true),
    getToken: async () => token,
    clearAlerts: jest.fn(async () => {
      lastTap = null
    }),

    subscribeToToken(listener) {
      tokenListener = listener
      return () => (tokenListener = null)
    },

    subscribeToTaps(listener) {
      tapListener = listener
      if (lastTap) tapAlert(lastTap)
      return () => (tapListener = null)
    },

    tapAlert,

    changeToken(newToken) {
      token = newToken
      tokenListener?.(token)
    },
  }
}
