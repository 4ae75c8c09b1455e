import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import Badge from '../common/Badge'

/** Draws the pending or failed state of any row. Once `record` is synced it draws `children`, its status. */
export default function SyncBadge({ record, children = null }) {
  const { t } = useTranslation()
  if (!record.sync) return children

  const { failedOperation } = record.sync
  // A refused photo stays "Pending" on its record; the Sync screen names the refusal.
  if (failedOperation && failedOperation.type !== 'addPhoto') {
    return <Badge tone="danger" icon={CircleAlert} label={t('sync.failed')} />
  }
  const photos = record.photos ?? []
  const unsentCount = photos.filter((photo) => photo.localName).length
  const label =
    unsentCount > 0 ? t('sync.pendingPhotos', { unsentCount, count: photos.length }) : t('sync.pending')
  return <Badge tone="warning" icon={CloudUpload} label={label} />
}
