import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../../hooks/useErrorText'
import { TransientError } from '../../services/api/errors'
import Notice from './Notice'

/** Shows a request's `error`, if any, with Retry where another attempt can succeed. */
export default function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation()
  const getErrorText = useErrorText()
  if (!error) return null

  const action =
    onRetry && error instanceof TransientError ? { label: t('common.retry'), onPress: onRetry } : null
  return <Notice tone="danger" icon={CircleAlert} message={getErrorText(error)} action={action} />
}
