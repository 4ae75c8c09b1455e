import { formatMoney, parseAmount, subtractAmounts } from '../../src/utils/money'

describe('parseAmount', () => {
  it.each([
    ['1,25,000.50', '125000.50'],
    ['125,000.50', '125000.50'],
    ['₹ 1,25,000.50/-', '125000.50'],
    ['Rs. 125000.5', '125000.50'],
    ['१,२५,०००.५०', '125000.50'],
    ['1.5L', '150000.00'],
    ['1.1L', '110000.00'],
    ['2 lakh', '200000.00'],
    ['1.2 cr', '12000000.00'],
    ['Rs. 1.2 Cr.', '12000000.00'],
    ['INR 1 25 000', '125000.00'],
    ['Rupees 5,000/- only', '5000.00'],
    ['रू. 5000 मात्र', '5000.00'],
    ['50 ह\u095Bार रुपये', '50000.00'],
    ['2 करो\u095C', '20000000.00'],
    ['\u202D5,000\u202C', '5000.00'],
  ])('reads %s as %s', (input, expected) => {
    expect(parseAmount(input, 'INR')).toBe(expected)
  })

  it.each(['86,40', '1e5', 'NaN', '', '₹', 'L', '1.500', '12₹50', '12 50', '$500', '1000000000000', '-500'])(
    'returns null for "%s"',
    (input) => {
      expect(parseAmount(input, 'INR')).toBeNull()
    },
  )

  it.each([
    ['$1,200', 'CAD'],
    ['CA$1,200', 'CAD'],
    ['1200 aed', 'AED'],
    ['€1,200', 'EUR'],
  ])('reads %s in %s', (input, currency) => {
    expect(parseAmount(input, currency)).toBe('1200.00')
  })

  it.each([
    ['-5,000', '-5000.00'],
    ['−₹5,000/-', '-5000.00'],
    ['Rs. -1.5L', '-150000.00'],
    ['5,000/-', '5000.00'],
    ['-0', '0.00'],
    ['--5', null],
    ['5-10', null],
  ])('with allowsNegative reads %s as %s', (input, expected) => {
    expect(parseAmount(input, 'INR', { allowsNegative: true })).toBe(expected)
  })
})

describe('formatMoney', () => {
  it('groups rupees in lakhs', () => {
    expect(formatMoney('125000.00', 'INR', { showsDecimals: true })).toBe('₹1,25,000.00')
  })

  it('omits the decimals of a whole amount', () => {
    expect(formatMoney('125000.00', 'USD')).toBe('$125,000')
  })
})

it('subtracts amounts without floating-point error', () => {
  expect(subtractAmounts('999999999999.30', ['999999999999.10', '0.20'])).toBe('0.00')
})
