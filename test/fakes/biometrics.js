export const createFakeBiometrics = () => ({
  hasScreenLock: jest.fn().mockResolvedValue(true),
  setWindowSecure: jest.fn().mockResolvedValue(),
  authenticate: jest.fn().mockResolvedValue(true),
})
