import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../../hooks/useErrorText'
import EmptyState from './EmptyState'
import Skeleton from './Skeleton'

/** What a screen shows while `query` has no data: a skeleton, the error with Retry, or that it is deleted. */
export default function QueryFallback({ query, hasPhotos }) {
  const { t } = useTranslation()
  const getErrorText = useErrorText()

  if (query.data === null) {
    return (
      <EmptyState
        icon={Trash}
        tone="textMuted"
        title={t('common.goneTitle')}
        message={t('errors.not_found')}
      />
    )
  }
  if (!query.error || query.isFetching) return <Skeleton hasPhotos={hasPhotos} />

  const isOffline = query.error.code === 'network'
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      tone={isOffline ? 'textMuted' : 'danger'}
      title={t(isOffline ? 'common.notOnPhoneTitle' : 'common.loadFailedTitle')}
      message={isOffline ? t('common.notOnPhone') : getErrorText(query.error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: () => query.refetch() }}
    />
  )
}
