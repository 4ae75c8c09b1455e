import { useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { useOutboxState } from '../../queries/records'
import { useIsOnline } from '../../queries/session'
import Notice from '../common/Notice'

/** Says that the phone is offline, or that work has failed or is being retried. */
export default function SyncBanner({ style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const { count, failedCount, isRetrying } = useOutboxState(({ operations, retryById }) => ({
    count: operations.length,
    failedCount: operations.filter(({ failure }) => failure).length,
    isRetrying: operations.some(({ id }) => retryById[id]),
  }))

  function describeState() {
    if (failedCount > 0)
      return { tone: 'danger', icon: CircleAlert, message: t('sync.failedCount', { count: failedCount }) }
    if (!isOnline && count === 0) return { tone: 'textMuted', icon: CloudOff, message: t('sync.offline') }
    if (!isOnline) return { tone: 'warning', icon: CloudOff, message: t('sync.offlineCount', { count }) }
    return isRetrying
      ? { tone: 'warning', icon: CloudUpload, message: t('sync.waitingCount', { count }) }
      : null
  }

  const state = describeState()
  const action = count > 0 && { label: t('sync.review'), onPress: () => navigation.navigate(ROUTES.sync) }
  return state && <Notice {...state} action={action} style={style} />
}
