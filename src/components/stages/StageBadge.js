import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import ApprovalBadge from '../approvals/ApprovalBadge'
import { APPEARANCE_BY_STATUS } from '../approvals/approvalStatus'
import Badge from '../common/Badge'
import SyncBadge from '../sync/SyncBadge'

const APPEARANCE_BY_STAGE_STATUS = {
  planned: { tone: 'textMuted' },
  in_progress: { tone: 'accentText', icon: Play },
  awaiting_signoff: APPEARANCE_BY_STATUS.sent,
  signed_off: APPEARANCE_BY_STATUS.approved,
}

export default function StageBadge({ stage }) {
  const { t } = useTranslation()
  if (stage.approvalStatus === 'change_requested') return <ApprovalBadge item={stage} />
  return (
    <SyncBadge record={stage}>
      <Badge label={t(`stages.statuses.${stage.status}`)} {...APPEARANCE_BY_STAGE_STATUS[stage.status]} />
    </SyncBadge>
  )
}
