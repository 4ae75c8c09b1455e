import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import Badge from '../common/Badge'

export default function UnappliedEditBadge() {
  const { t } = useTranslation()
  return <Badge tone="danger" icon={CircleAlert} label={t('lists.editNotApplied')} />
}
