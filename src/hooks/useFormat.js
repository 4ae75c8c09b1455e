import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '../queries/session'
import { countDaysBetween, formatCalendarDate, formatClockTime, getDateInZone } from '../utils/dates'
import { formatMoney } from '../utils/money'

const RELATIVE_DAY_KEYS = { 0: 'common.today', 1: 'common.yesterday' }

export function createFormat({ t, language, studio: { timeZone, currency, countryCode } }) {
  const locale = `${language}-${countryCode}`
  const getDate = (timestamp) => getDateInZone(timestamp, timeZone)
  const getToday = () => getDate(new Date())

  /** "10 January", with the year unless it is this year. */
  function formatDate(date, options) {
    const year = date.slice(0, 4) === getToday().slice(0, 4) ? undefined : 'numeric'
    return formatCalendarDate(date, locale, { day: 'numeric', month: 'long', year, ...options })
  }

  /** "Today", "Yesterday" or "Thu, 7 January". */
  function formatDay(date) {
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(date, getToday())]
    return relativeKey ? t(relativeKey) : formatDate(date, { weekday: 'short' })
  }

  const formatTime = (timestamp) => formatClockTime(timestamp, locale, timeZone)

  return {
    locale,
    getDate,
    getToday,
    formatDate,
    formatDay,
    formatTime,
    formatTimestamp: (timestamp, options) =>
      `${formatDate(getDate(timestamp), options)}, ${formatTime(timestamp)}`,
    formatMoney: (amount, options) => formatMoney(amount, options?.currency ?? currency, options),
  }
}

/** Returns the formatters for the interface language and the studio's time zone and currency. */
export function useFormat() {
  const { t, i18n } = useTranslation()
  const studio = useMe().studio
  return useMemo(() => createFormat({ t, language: i18n.language, studio }), [t, i18n.language, studio])
}
