export const biometrics = {}
