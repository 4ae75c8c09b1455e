/** Returns "4 Jan – 28 Feb", or the one date that the stage has, or null. */
export function describeDates(t, formatDate, { startDate, endDate }) {
  const spansYears = startDate && endDate && startDate.slice(0, 4) !== endDate.slice(0, 4)
  const options = { month: 'short', ...(spansYears && { year: 'numeric' }) }
  const [start, end] = [startDate, endDate].map((date) => date && formatDate(date, options))
  if (start && end) return `${start} – ${end}`
  if (start) return t('stages.fromDate', { date: start })
  return end && t('stages.untilDate', { date: end })
}
