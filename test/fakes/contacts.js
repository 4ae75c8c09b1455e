export const createFakeContacts = () => ({})
