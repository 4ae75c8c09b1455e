import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Chips from '../common/Chips'

const ALL_STATUSES = 'all'

/**
 * Returns `{ records, options, status, setStatus }`. `statuses` holds `{ value, label }`, and only those that
 * a record has become options. The filter returns to "All" when its last record leaves it.
 */
export function useStatusFilter(allRecords = [], statuses, getStatus) {
  const { t } = useTranslation()
  const [status, setStatus] = useState(ALL_STATUSES)
  const selectRecords = (value) =>
    value === ALL_STATUSES ? allRecords : allRecords.filter((record) => getStatus(record) === value)

  const records = selectRecords(status)
  if (records.length === 0 && status !== ALL_STATUSES) setStatus(ALL_STATUSES)

  const options = [{ value: ALL_STATUSES, label: t('common.all') }, ...statuses]
    .map((option) => ({ ...option, count: selectRecords(option.value).length }))
    .filter(({ count }) => count > 0)
  return { records, options, status, setStatus }
}

/** The chips of a `useStatusFilter` filter, each with its count. */
export default function StatusFilter({ filter: { options, status, setStatus } }) {
  return options.length > 0 && <Chips options={options} value={status} onChange={setStatus} />
}
