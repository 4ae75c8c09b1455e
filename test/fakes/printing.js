/** An encoded image's data URI ends in the URI of its source file. */
export const createFakePrinting = () => ({
  supportsPageRule: true,
  findCachedImage: jest.fn().mockResolvedValue(null),
  encodeImage: jest.fn(async (uri) => `data:image/jpeg;base64,${uri}`),
  printToFile: jest.fn(async (html, localName) => `file:///documents/${localName}`),
})
