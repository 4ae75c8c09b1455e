import { useTranslation } from 'react-i18next'
import Badge from '../common/Badge'
import SyncBadge from '../sync/SyncBadge'
import { APPEARANCE_BY_STATUS } from './approvalStatus'

/** The approval status of `item`, or its sync state while it has unsent work. */
export default function ApprovalBadge({ item }) {
  const { t } = useTranslation()
  return (
    <SyncBadge record={item}>
      <Badge
        label={t(`approvals.statuses.${item.approvalStatus}`)}
        {...APPEARANCE_BY_STATUS[item.approvalStatus]}
      />
    </SyncBadge>
  )
}
