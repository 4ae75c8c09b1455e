export const createFakePush = () => ({})
