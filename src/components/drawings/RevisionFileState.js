import { useNavigation } from '@react-navigation/native'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import FileX from 'lucide-react-native/icons/file-x'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useErrorText } from '../../hooks/useErrorText'
import { ROUTES } from '../../navigation/routeNames'
import { useRevisionUpload } from '../../queries/revisions'
import { useIsOnline } from '../../queries/session'
import ProgressBar from '../common/ProgressBar'
import ViewerMessage from '../zoom/ViewerMessage'

/** Replaces the pages of a `revision` that is uploading, refused, processing or failed. */
export default function RevisionFileState({ revision }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const getErrorText = useErrorText()
  const isOnline = useIsOnline()
  const { fraction, failure: refusal } = useRevisionUpload(revision)
  const isUnsent = revision.sync?.isNew

  if (refusal || revision.processingStatus === 'failed') {
    return (
      <ViewerMessage
        icon={FileX}
        tone="danger"
        title={t(refusal ? 'drawings.refusedTitle' : 'drawings.failedTitle')}
        message={getErrorText(refusal || { code: revision.failureCode })}
        action={refusal && { label: t('sync.review'), onPress: () => navigation.navigate(ROUTES.sync) }}
      />
    )
  }
  if (!isUnsent) {
    return (
      <ViewerMessage
        icon={Hourglass}
        title={t('drawings.processingTitle')}
        message={t('drawings.processingMessage')}
      />
    )
  }
  if (!isOnline) {
    return (
      <ViewerMessage
        icon={CloudUpload}
        tone="warning"
        title={t('drawings.waitingTitle')}
        message={t('sync.savedOnPhone')}
      />
    )
  }
  const title = t('drawings.uploading', { percent: Math.round(fraction * 100) })
  return (
    <ViewerMessage icon={CloudUpload} tone="warning" title={title} message={t('drawings.uploadingMessage')}>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={title} />
      </View>
    </ViewerMessage>
  )
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', marginTop: spacing.small, marginHorizontal: spacing.large },
})
