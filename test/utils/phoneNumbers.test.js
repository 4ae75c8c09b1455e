import { buildWhatsappUrl, parseWhatsappNumber } from '../../src/utils/phoneNumbers'

it.each(['98765 43210', '098765-43210', '\u202d+91 98765 43210\u202c', '९८७६५ ४३२१०', '0091 98765 43210'])(
  'links %j to wa.me/919876543210 in an Indian studio',
  (text) => {
    expect(buildWhatsappUrl(parseWhatsappNumber(text, 'IN'), 'Hello')).toBe(
      'https://wa.me/919876543210?text=Hello',
    )
  },
)

it('keeps the calling code of a foreign number', () => {
  expect(parseWhatsappNumber('+971 50 123 4567', 'IN')).toBe('+971501234567')
})

it.each(['98765', '98765 43210 12345', 'ask Meera', ''])('returns null for %j', (text) => {
  expect(parseWhatsappNumber(text, 'IN')).toBeNull()
})

it('percent-encodes the message', () => {
  const message = 'श्री लक्ष्मी & Sons #2 + 5%'

  expect(new URL(buildWhatsappUrl('+919876543210', message)).searchParams.get('text')).toBe(message)
})
