import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { usePurchases } from '../../queries/billing'
import { useAdapters } from '../../services/contexts'
import { getPlanRank, listDowngradeEffects } from '../../utils/plans'

const SUBSCRIPTIONS_URL_BY_STORE = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
}

/** Returns what the owner can do about the plan. `table` is the body of `GET /billing/plans`, once loaded. */
export function usePlanActions(table) {
  const { t } = useTranslation()
  const { billing, sharing } = useAdapters()
  const { confirm, showError, showToast } = useFeedback()
  const { isPending, purchasePlan, restorePurchase } = usePurchases()
  const canPurchase = Boolean(table?.availableStores.includes(billing.store))
  const getName = (planName) => t(`plans.names.${planName}`)
  const announcePlan = (planName) => showToast(t('plans.applied', { plan: getName(planName) }))

  // Retry restores instead of buying again, because the store may have taken the payment already.
  const reportError = (error) => showError(error, restorePlan)

  function restorePlan() {
    return restorePurchase().then(
      (planName) => (planName ? announcePlan(planName) : showError({ code: 'nothing_to_restore' })),
      reportError,
    )
  }

  const buyPlan = (plan) =>
    purchasePlan(plan).then((planName) => planName && announcePlan(planName), reportError)

  async function confirmDowngrade(plan) {
    const { plans, usage, subscription } = table
    const currentPlan = plans[getPlanRank(plans, table.currentPlan)]
    const effects = listDowngradeEffects(t, { currentPlan, plan, usage }).map((effect) => `• ${effect}`)
    const isConfirmed = await confirm({
      title: t('plans.downgradeTitle', { plan: getName(plan.name) }),
      message: [effects.join('\n'), t('plans.nothingDeleted')].filter(Boolean).join('\n\n'),
      confirmLabel: t(plan.productId ? 'plans.continueToStore' : 'plans.cancelInStore'),
    })
    if (!isConfirmed) return
    if (plan.productId) await buyPlan(plan)
    else await sharing.openUrl(SUBSCRIPTIONS_URL_BY_STORE[subscription.store]).catch(showError)
  }

  /** Returns the `label`, `note` and, if the move to `plan` is possible, `onPress` of the main button. */
  function describeChange(plan) {
    const { plans, currentPlan, subscription } = table
    if (plan.name === currentPlan) return { label: t('plans.yourPlan') }

    const isUpgrade = getPlanRank(plans, plan.name) > getPlanRank(plans, currentPlan)
    const label = t(isUpgrade ? 'plans.upgradeTo' : 'plans.switchTo', { plan: getName(plan.name) })
    if (!canPurchase) return { label }
    if (isUpgrade) return { label, note: t('plans.priceInStore'), onPress: () => buyPlan(plan) }
    if (!subscription) return { label, note: t('plans.grantedNote') }
    return { label, onPress: () => confirmDowngrade(plan) }
  }

  return { canPurchase, isPending, describeChange, restorePlan }
}
