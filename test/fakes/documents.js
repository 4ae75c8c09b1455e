const mockPicker = (name, mimeType) =>
  jest.fn().mockResolvedValue({ uri: `file:///cache/${name}`, name, mimeType, byteCount: 250_000 })

export const createFakeDocuments = () => ({
  pickFile: mockPicker('Ground_floor.pdf', 'application/pdf'),
  pickImage: mockPicker('Lounge.jpg', 'image/jpeg'),
})
