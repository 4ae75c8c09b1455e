import { useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../../hooks/useErrorText'
import { ROUTES } from '../../navigation/routeNames'
import { useIsOnline } from '../../queries/session'
import Notice from '../common/Notice'

/** Says on a detail screen that `record` has unsent work, or why the server refused it. */
export default function SyncNotice({ record }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const getErrorText = useErrorText()
  const isOnline = useIsOnline()
  if (!record.sync) return null

  const { failedOperation } = record.sync
  if (!failedOperation) {
    return (
      <Notice
        tone="warning"
        icon={CloudUpload}
        message={t(isOnline ? 'sync.uploading' : 'sync.savedOnPhone')}
      />
    )
  }
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      message={t('sync.refused', { reason: getErrorText(failedOperation.failure) })}
      action={{ label: t('sync.review'), onPress: () => navigation.navigate(ROUTES.sync) }}
    />
  )
}
