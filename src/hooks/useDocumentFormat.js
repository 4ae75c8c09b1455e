import { useTranslation } from 'react-i18next'
import { useMe } from '../queries/session'
import { useFormat } from './useFormat'

/** Wraps `format` for text that is read years later: every year, time zone and decimal is written out. */
export const createDocumentFormat = ({ t, format, timeZone }) => ({
  t,
  formatDate: (date, options) => date && format.formatDate(date, { year: 'numeric', ...options }),
  formatTimestamp: (time) => time && `${format.formatTimestamp(time, { year: 'numeric' })} (${timeZone})`,
  formatMoney: (amount, currency) => format.formatMoney(amount, { currency, showsDecimals: true }),
})

/** Returns the formatters of `createDocumentFormat` for the interface language. */
export function useDocumentFormat() {
  const { t } = useTranslation()
  return createDocumentFormat({ t, format: useFormat(), timeZone: useMe().studio.timeZone })
}
