export const createFakeSignIn = () => ({})
