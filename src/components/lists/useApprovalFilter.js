import { useTranslation } from 'react-i18next'
import { useStatusFilter } from './StatusFilter'

const STATUSES = ['draft', 'sent', 'change_requested', 'approved']

/** Returns the `useStatusFilter` filter of `items` by their approval status. */
export function useApprovalFilter(items) {
  const { t } = useTranslation()
  const statuses = STATUSES.map((value) => ({ value, label: t(`approvals.statuses.${value}`) }))
  return useStatusFilter(items, statuses, (item) => item.approvalStatus)
}
