import Lock from 'lucide-react-native/icons/lock'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import Notice from '../common/Notice'

/** Says on a form that saving withdraws a sent `item`, or that an approved one is locked. `item` is optional. */
export default function ApprovalEditNotice({ item }) {
  const { t } = useTranslation()
  if (item?.approvalStatus === 'sent') {
    return <Notice tone="warning" icon={Undo2} message={t('approvals.editWithdraws')} />
  }
  if (item?.approvalStatus === 'approved') {
    return <Notice tone="warning" icon={Lock} message={t('errors.item_locked')} />
  }
  return null
}
