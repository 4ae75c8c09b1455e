import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import ApprovalBadge from '../approvals/ApprovalBadge'
import Badge from '../common/Badge'

export default function ApprovableBadges({ item }) {
  const { t } = useTranslation()
  return (
    <>
      <ApprovalBadge item={item} />
      {item.unappliedEdit && <Badge tone="danger" icon={CircleAlert} label={t('lists.editNotApplied')} />}
    </>
  )
}
