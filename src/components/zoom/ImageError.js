import CloudOff from 'lucide-react-native/icons/cloud-off'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '../../queries/session'
import ViewerMessage from './ViewerMessage'

/** Replaces a viewer's image that did not load. */
export default function ImageError({ onRetry }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  return (
    <ViewerMessage
      icon={isOnline ? ImageOff : CloudOff}
      title={t(isOnline ? 'common.loadFailedTitle' : 'common.notOnPhoneTitle')}
      message={!isOnline && t('zoom.offline')}
      action={isOnline && { label: t('common.retry'), onPress: onRetry }}
    />
  )
}
