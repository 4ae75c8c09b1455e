export const createFakeBiometrics = () => ({})
