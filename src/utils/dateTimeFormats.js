import { TIME_ZONE_BY_ALIAS } from '../constants/timeZones'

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
  const aliases = Object.keys(TIME_ZONE_BY_ALIAS).filter((alias) => TIME_ZONE_BY_ALIAS[alias] === timeZone)
  return [timeZone, ...aliases].find(isTimeZoneSupported)
}

/** Returns the cached `Intl.DateTimeFormat` for `locale` and `options`. */
export function getDateTimeFormat(locale, options) {
  const key = JSON.stringify([locale, options])
  if (!formatByKey.has(key)) {
    const timeZone = findSupportedName(options.timeZone)
    formatByKey.set(key, new Intl.DateTimeFormat(locale, { ...options, timeZone }))
  }
  return formatByKey.get(key)
}
