import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { useHasFeature } from '../../queries/session'
import Notice from '../common/Notice'

/** Says that fees are read-only, on a plan without them. */
export default function FeePlanNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (useHasFeature('fees')) return null

  const action = { label: t('common.seePlans'), onPress: () => navigation.navigate(ROUTES.plans) }
  return <Notice tone="textMuted" icon={Lock} message={t('fees.readOnly')} action={action} />
}
