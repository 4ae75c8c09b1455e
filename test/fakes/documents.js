export const createFakeDocuments = () => ({})
