import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import Notice from '../common/Notice'

/** Says why `project` cannot be changed, if it cannot. */
export default function ReadOnlyNotice({ project, style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const reason = project?.readOnlyReason
  if (!reason) return null

  const action = reason !== 'project_archived' && {
    label: t('common.seePlans'),
    onPress: () => navigation.navigate(ROUTES.plans),
  }
  return <Notice tone="textMuted" icon={Lock} message={t(`errors.${reason}`)} action={action} style={style} />
}
