export const biometrics = {
  hasScreenLock: async () => true,
  setWindowSecure: async () => {},
  authenticate: async (promptMessage) => window.confirm(promptMessage),
}
