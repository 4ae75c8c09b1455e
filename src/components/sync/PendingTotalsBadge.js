import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import Badge from '../common/Badge'

/** Marks the server's sums as outdated by unsent work. */
export default function PendingTotalsBadge() {
  const { t } = useTranslation()
  return <Badge tone="warning" icon={CloudUpload} label={t('sync.updatesAfterSync')} />
}
