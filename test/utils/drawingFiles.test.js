import { formatByteCount, getFileErrorCode, parseDrawingName } from '../../src/utils/drawingFiles'

const MAX_BYTES = 100 * 1024 * 1024

it.each([
  [{ name: 'Plan.DWG', mimeType: 'image/vnd.dwg', byteCount: 9 }, 'drawing_dwg'],
  [{ name: 'Model.skp', byteCount: 9 }, 'drawing_unsupported'],
  [{ name: 'Plan.pdf', byteCount: MAX_BYTES + 1 }, 'drawing_too_large'],
  [{ name: 'Plan.pdf', byteCount: 0 }, 'empty'],
  [{ name: 'Plan.PDF', byteCount: MAX_BYTES }, null],
  [{ name: 'Plan.final', mimeType: 'application/pdf' }, null],
  [{ name: 'Plan v1.2', mimeType: 'application/octet-stream' }, null],
])('gives the file %j the error code %s', (file, expectedCode) => {
  expect(getFileErrorCode(file)).toBe(expectedCode)
})

it.each([
  ['A-101_Ground_floor.pdf', 'A-101', 'Ground floor'],
  ['E2.1 - Lighting.pdf', 'E2.1', 'Lighting'],
  ['Kitchen 2 elevation.png', '', 'Kitchen 2 elevation'],
  ['रसोई.pdf', '', 'रसोई'],
])('reads the number and title of %s', (fileName, number, title) => {
  expect(parseDrawingName(fileName)).toEqual({ number, title })
})

it.each([
  [1500, '2 KB'],
  [MAX_BYTES, '100.0 MB'],
  [15 * MAX_BYTES, '1.5 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected)
})
