import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { usePurchases } from '../../queries/billing'
import { useAdapters } from '../../services/contexts'

const SUBSCRIPTIONS_URL_BY_STORE = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
}

/** Returns the purchase and Restore actions, which report their own result. */
export function usePlanActions() {
  const { t } = useTranslation()
  const { sharing } = useAdapters()
  const { showError, showToast } = useFeedback()
  const { isPending, purchasePlan, restorePurchase } = usePurchases()
  const announcePlan = (planName) => showToast(t('plans.applied', { plan: t(`plans.names.${planName}`) }))

  // Retry restores instead of buying again, because the store may have taken the payment already.
  const reportError = (error) => showError(error, restorePlan)

  function restorePlan() {
    return restorePurchase().then(
      (planName) => (planName ? announcePlan(planName) : showError({ code: 'nothing_to_restore' })),
      reportError,
    )
  }

  /** The free plan is no product: the owner reaches it by ending `subscription` in its store. */
  function changePlan(plan, subscription) {
    if (!plan.productId)
      return sharing.openUrl(SUBSCRIPTIONS_URL_BY_STORE[subscription.store]).catch(showError)
    return purchasePlan(plan).then((planName) => planName && announcePlan(planName), reportError)
  }

  return { isPending, changePlan, restorePlan }
}
