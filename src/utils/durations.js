import { normalizeNumberText } from './text'

const MAX_DAY_COUNT = 3650
const DURATION = /^\+?\s*(\d+)\s*(.*?)\.?$/
const UNITS = [
  { pattern: /^(|d|days?|दिन)$/, dayCount: 1 },
  { pattern: /^(w|wks?|weeks?|हफ\u093c?्त[ाे]|सप्ताह)$/, dayCount: 7 },
]

/** Returns the days in "3", "3 days", "२ दिन" or "2 weeks", 0 for blank `input`, and null for anything else. */
export function parseDayCount(input) {
  const text = normalizeNumberText(input).normalize('NFC').toLowerCase()
  if (!text) return 0
  const [, digits, unitText] = DURATION.exec(text) ?? []
  const unit = digits && UNITS.find(({ pattern }) => pattern.test(unitText))
  if (!unit) return null
  const dayCount = Number(digits) * unit.dayCount
  return dayCount <= MAX_DAY_COUNT ? dayCount : null
}
