export const createFakeContacts = () => ({
  requestPermission: jest.fn().mockResolvedValue(true),
  pickContact: jest.fn().mockResolvedValue(null),
})
