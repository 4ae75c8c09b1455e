const token = crypto.randomUUID().replaceAll('-', '')
const ignoreSubscription = () => () => {}

/** Registers with the development server, which writes each alert to its log. */
export const push = {
  platform: 'ios',
  isSupported: true,
  hasPermission: async () => true,
  requestPermission: async () => true,
  getToken: async () => token,
  subscribeToToken: ignoreSubscription,
  subscribeToTaps: ignoreSubscription,
  clearAlerts: async () => {},
}
