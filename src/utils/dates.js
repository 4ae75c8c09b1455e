// A calendar date is a `YYYY-MM-DD` string. It is converted through UTC, so the phone's zone never shifts it.

const DAY_MS = 24 * 60 * 60 * 1000

const padNumber = (number, length) => String(number).padStart(length, '0')
const joinDate = (year, month, day) => `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`
const parseUtcDate = (date) => new Date(`${date}T00:00:00Z`)

const FORMER_NAME_BY_TIME_ZONE = { 'Asia/Kolkata': 'Asia/Calcutta' }

// Hermes on Android searches every time zone id, across JNI, for each formatter that it constructs.
const formatByKey = new Map()

function isTimeZoneSupported(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone })
    return true
  } catch {
    return false
  }
}

/**
 * Returns a name of `timeZone` that the engine accepts, or else undefined, which selects the phone's zone.
 * Hermes on iOS accepts only `NSTimeZone.knownTimeZoneNames`, which can lack Asia/Kolkata and US/Pacific.
 */
function findSupportedName(timeZone) {
  return [timeZone, FORMER_NAME_BY_TIME_ZONE[timeZone]].find(isTimeZoneSupported)
}

/** Returns the cached `Intl.DateTimeFormat` for `locale` and `options`. */
function getDateTimeFormat(locale, options) {
  const key = JSON.stringify([locale, options])
  if (!formatByKey.has(key)) {
    const timeZone = findSupportedName(options.timeZone)
    formatByKey.set(key, new Intl.DateTimeFormat(locale, { ...options, timeZone }))
  }
  return formatByKey.get(key)
}

/** Returns the calendar date in `timeZone` at `instant`, which is a Date or an ISO timestamp. */
export function getDateInZone(instant, timeZone) {
  const options = { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' }
  const [month, day, year] = getDateTimeFormat('en-US', options).format(new Date(instant)).match(/\d+/g)
  return joinDate(year, month, day)
}

/** Orders calendar dates. `localeCompare` would call into the system's collator for each pair. */
export const compareDates = (first, second) => Number(first > second) - Number(first < second)

export const addDays = (date, dayCount) =>
  new Date(parseUtcDate(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10)

export const countDaysBetween = (startDate, endDate) =>
  Math.round((parseUtcDate(endDate) - parseUtcDate(startDate)) / DAY_MS)

/** Native date pickers work in the phone's zone. Noon exists on every day, unlike midnight. */
export function convertToPickerDate(date) {
  const [year, month, day] = date.split('-').map(Number)
  return new Date(year, month - 1, day, 12)
}

export const convertFromPickerDate = (pickerDate) =>
  joinDate(pickerDate.getFullYear(), pickerDate.getMonth() + 1, pickerDate.getDate())

/** Formats a calendar date with the `Intl.DateTimeFormat` `options`. */
export const formatCalendarDate = (date, locale, options) =>
  getDateTimeFormat(locale, { ...options, timeZone: 'UTC' }).format(parseUtcDate(date))

/** A no-break space keeps "pm" on the line of its time. */
export const formatClockTime = (instant, locale, timeZone) =>
  getDateTimeFormat(locale, { timeZone, hour: 'numeric', minute: '2-digit' })
    .format(new Date(instant))
    .replace(' ', '\u00a0')
