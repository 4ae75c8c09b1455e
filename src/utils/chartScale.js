const STEP_FACTORS = [1, 2, 5, 10]
const MIN_STEP_COUNT = 2
const MAX_STEP_COUNT = 4

/** Returns whole, round axis values from 0 to at least `maxValue`. */
export function computeTicks(maxValue) {
  const minStep = Math.max(1, maxValue / MAX_STEP_COUNT)
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  const step = magnitude * STEP_FACTORS.find((factor) => factor * magnitude >= minStep)
  return Array.from(
    { length: Math.max(MIN_STEP_COUNT, Math.ceil(maxValue / step)) + 1 },
    (_, index) => index * step,
  )
}

// Hermes on iOS has no compact number notation.
const INDIAN_UNITS = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'k'],
]
const WESTERN_UNITS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
]

/** Returns a short axis label for an amount: 150000 is "1.5L" in rupees and "150k" otherwise. */
export function abbreviateAmount(amount, currency) {
  const [size, suffix] = (currency === 'INR' ? INDIAN_UNITS : WESTERN_UNITS).find(
    ([unit]) => amount >= unit,
  ) ?? [1, '']
  return `${Number((amount / size).toFixed(2))}${suffix}`
}
