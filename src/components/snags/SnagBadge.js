import Check from 'lucide-react-native/icons/check'
import Wrench from 'lucide-react-native/icons/wrench'
import { useTranslation } from 'react-i18next'
import Badge from '../common/Badge'

const APPEARANCE_BY_STATUS = {
  open: { tone: 'danger' },
  fixed: { tone: 'info', icon: Wrench },
  closed: { tone: 'success', icon: Check },
}

export default function SnagBadge({ snag: { status } }) {
  const { t } = useTranslation()
  return <Badge label={t(`snags.statuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />
}
