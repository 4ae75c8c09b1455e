export const biometrics = {
  hasScreenLock: async () => true,
  authenticate: async (promptMessage) => window.confirm(promptMessage),
}
