import { normalizeNumberText } from './text'

const MAX_WHOLE_DIGITS = 12
const UNITS = [
  { pattern: /(k|thousand|हज़ार|हजार)$/, exponent: 3 },
  { pattern: /(l|lacs?|lakhs?|लाख)$/, exponent: 5 },
  { pattern: /(cr|crores?|करोड़|करोड)$/, exponent: 7 },
]
const RUPEE_MARK = /^(₹|rs\.?|रु\.?)|(₹|rs\.?|rupees?|रुपये|रुपए)$/g
// No separators, Western groups (125,000) or Indian groups (1,25,000).
const NUMBER = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/

/** Formats the decimal string `amount`. Whole amounts omit their decimals unless `showsDecimals`. */
export function formatMoney(amount, currency, { showsDecimals = false } = {}) {
  const number = Number(amount)
  const digitCount = showsDecimals || !Number.isInteger(number) ? 2 : 0
  return new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(number)
}

function removeCurrency(text, currency) {
  const symbol = formatMoney('0', currency)
    .replace(/[\d\s]/g, '')
    .toLowerCase()
  const bareText = text
    .replace(currency.toLowerCase(), '')
    .replace(symbol, '')
    .replace(/\/[-=]$/, '')
  return currency === 'INR' ? bareText.replace(RUPEE_MARK, '') : bareText
}

/**
 * Returns an amount as people type it ("₹ 1,25,000.50/-", "1.5L") as a decimal string with two places,
 * or null if it is ambiguous ("86,40"), negative, too large or not a number.
 */
export function parseAmount(input, currency) {
  const compactText = normalizeNumberText(input)
    .normalize('NFC')
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/g, '$1,')
    .replace(/\s/g, '')
  const text = removeCurrency(compactText, currency)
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
