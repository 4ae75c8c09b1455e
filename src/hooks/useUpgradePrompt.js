import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../navigation/routeNames'
import { useMe } from '../queries/session'
import { useFeedback } from './useFeedback'

export function useUpgradePrompt() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirm } = useFeedback()
  const { plan } = useMe()

  /** Explains the plan limit that has the error `code`, and offers the plans, or the lowest with `feature`. */
  async function showUpgradePrompt(code, feature) {
    const prompt = {
      title: t('common.upgradeTitle'),
      message: t(`errors.${code}`),
      confirmLabel: t('common.seePlans'),
    }
    if (await confirm(prompt)) navigation.navigate(ROUTES.plans, { feature })
  }

  /** Returns whether the plan has `feature`, and shows the prompt if it does not. */
  function checkFeature(feature) {
    const hasFeature = plan.features.includes(feature)
    if (!hasFeature) showUpgradePrompt(`plan_lacks_${feature}`, feature)
    return hasFeature
  }

  return { showUpgradePrompt, checkFeature }
}
