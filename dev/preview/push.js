const token = crypto.randomUUID().replaceAll('-', '')
const subscribeToNothing = () => () => {}

/** Registers with the development server, which writes each alert to its log. */
export const push = {
  platform: 'ios',
  isSupported: true,
  hasPermission: async () => true,
  requestPermission: async () => true,
  getToken: async () => token,
  subscribeToToken: subscribeToNothing,
  subscribeToTaps: subscribeToNothing,
  clearAlerts: async () => {},
}
