import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../../hooks/useErrorText'
import { useUnsentCount } from '../../queries/projects'
import Notice from '../common/Notice'

/** Says why a document failed, or what it leaves out. */
export default function ReportNotices({ project, includesUnsent, result, error, onRetry }) {
  const { t } = useTranslation()
  const getErrorText = useErrorText()
  const unsentCount = useUnsentCount(project.id)

  return (
    <>
      {error && <Notice tone="danger" icon={CircleAlert} message={getErrorText(error)} />}
      {result?.missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          icon={ImageOff}
          message={t('reports.screen.missingPhotos', { count: result.missingPhotoCount })}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      {result?.isLogoMissing && (
        <Notice tone="warning" icon={ImageOff} message={t('reports.screen.missingLogo')} />
      )}
      {unsentCount > 0 && !includesUnsent && (
        <Notice
          tone="warning"
          icon={CloudUpload}
          message={t('reports.screen.unsent', { count: unsentCount })}
        />
      )}
    </>
  )
}
