/** Returns "4 Jan – 28 Feb", or the one date that the stage has, or null. */
export function describeDates(t, formatDate, { startDate, endDate }) {
  const formatShortDate = (date, options) => formatDate(date, { month: 'short', ...options })
  if (!startDate) return endDate && t('stages.untilDate', { date: formatShortDate(endDate) })
  if (!endDate) return t('stages.fromDate', { date: formatShortDate(startDate) })
  if (startDate.slice(0, 4) === endDate.slice(0, 4)) {
    return `${formatShortDate(startDate, { year: undefined })} – ${formatShortDate(endDate)}`
  }
  return [startDate, endDate].map((date) => formatShortDate(date, { year: 'numeric' })).join(' – ')
}
