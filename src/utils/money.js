import { normalizeNumberText } from './text'

const MAX_WHOLE_DIGITS = 12
const UNITS = [
  { pattern: /(k|thousand|हज़ार|हजार)\.?$/, exponent: 3 },
  { pattern: /(l|lacs?|lakhs?|लाख)\.?$/, exponent: 5 },
  { pattern: /(cr|crores?|करोड़|करोड)\.?$/, exponent: 7 },
]
// Longer marks come first, because the first match is removed.
const RUPEE_MARKS = ['rupees', 'rupee', 'rs.', 'rs', 'रुपये', 'रुपए', 'रु.', 'रु', 'रू.', 'रू']
// How an amount ends on a cheque or a bill: "5,000/- only".
const CLOSING_MARK = /(\/[-=]?)?(only|मात्र)?$/
// A minus sign or a dash, before the first digit.
const MINUS_SIGN = /^([^\d]*?)[-−–]/
// No separators, Western groups (125,000) or Indian groups (1,25,000).
const NUMBER = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/

// Hermes on Android constructs each formatter across JNI, and a list formats many amounts.
const formatByKey = new Map()

function getCurrencyFormat(currency, digitCount) {
  const key = `${currency}:${digitCount}`
  if (!formatByKey.has(key)) {
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }
    formatByKey.set(key, new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en-US', options))
  }
  return formatByKey.get(key)
}

/** Formats the decimal string `amount`. Whole amounts omit their decimals unless `showsDecimals`. */
export function formatMoney(amount, currency, { showsDecimals = false } = {}) {
  const number = Number(amount)
  const digitCount = showsDecimals || !Number.isInteger(number) ? 2 : 0
  return getCurrencyFormat(currency, digitCount).format(number)
}

function removeCurrency(text, currency) {
  const symbol = formatMoney('0', currency).replace(/[\d\s]/g, '')
  // People type "$" for the currency that is formatted as "CA$".
  const bareSymbol = symbol.replace(/^[A-Z]+(?=[^A-Z])/, '')
  const marks = [currency, symbol, bareSymbol, ...(currency === 'INR' ? RUPEE_MARKS : [])].map((mark) =>
    mark.toLowerCase(),
  )
  const prefix = marks.find((mark) => text.startsWith(mark)) ?? ''
  const suffix = marks.find((mark) => text.endsWith(mark)) ?? ''
  return text.slice(prefix.length, text.length - suffix.length)
}

function parseUnsignedNumber(text) {
  const unit = UNITS.find(({ pattern }) => pattern.test(text))
  const match = NUMBER.exec(unit ? text.replace(unit.pattern, '') : text)
  if (!match || !/\d/.test(text)) return null

  // The decimal point moves within the digit string, because 1.1 * 1e5 is inexact in floating point.
  const exponent = unit?.exponent ?? 0
  const fraction = (match[2] ?? '').padEnd(exponent + 2, '0')
  const whole = (match[1].replaceAll(',', '') + fraction.slice(0, exponent)).replace(/^0+/, '') || '0'
  if (fraction.length > exponent + 2 || whole.length > MAX_WHOLE_DIGITS) return null
  return `${whole}.${fraction.slice(exponent)}`
}

/**
 * Returns an amount as people type it ("₹ 1,25,000.50/-", "1.5L") as a decimal string with two places,
 * or null if it is ambiguous ("86,40"), too large, not a number, or negative without `allowsNegative`.
 */
export function parseAmount(input, currency, { allowsNegative = false } = {}) {
  const text = normalizeNumberText(input)
    .normalize('NFC')
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/g, '$1,')
    .replace(/\s/g, '')
    .replace(CLOSING_MARK, '')
  const isNegative = MINUS_SIGN.test(text)
  if (isNegative && !allowsNegative) return null

  const amount = parseUnsignedNumber(removeCurrency(text.replace(MINUS_SIGN, '$1'), currency))
  return isNegative && Number(amount) > 0 ? `-${amount}` : amount
}

/** Returns the decimal string `amount` as a form shows it for editing: "1500" for "1500.00". */
export const formatAmountInput = (amount) => amount.replace(/\.00$/, '')

const convertToMinorUnits = (amount) => Math.round(Number(amount) * 100)

/** Returns the decimal string `amount` less each of `deductions`, without floating-point error. */
export function subtractAmounts(amount, deductions) {
  const deductedUnits = deductions.reduce((sum, deduction) => sum + convertToMinorUnits(deduction), 0)
  return ((convertToMinorUnits(amount) - deductedUnits) / 100).toFixed(2)
}
