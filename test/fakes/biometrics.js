export const createFakeBiometrics = () => ({
  hasScreenLock: jest.fn().mockResolvedValue(true),
  authenticate: jest.fn().mockResolvedValue(true),
})
