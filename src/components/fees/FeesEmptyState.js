import { useNavigation } from '@react-navigation/native'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { useHasFeature } from '../../queries/session'
import EmptyState from '../common/EmptyState'

export default function FeesEmptyState() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (useHasFeature('fees')) {
    return <EmptyState icon={Wallet} title={t('fees.emptyTitle')} message={t('fees.empty')} />
  }
  return (
    <EmptyState
      icon={Wallet}
      title={t('fees.lockedTitle')}
      message={t('errors.plan_lacks_fees')}
      action={{ label: t('common.seePlans'), onPress: () => navigation.navigate(ROUTES.plans) }}
    />
  )
}
