import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getPlanRank } from '../../utils/plans'
import AppText from '../common/AppText'
import Button from '../common/Button'
import Footer from '../common/Footer'
import DowngradeSheet from './DowngradeSheet'

/** The button that moves the studio to `plan`, or the reason why it cannot. */
export default function PlanFooter({ table, plan, canPurchase, isPending, onChangePlan }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const { plans, currentPlan, subscription } = table

  function describeChange() {
    if (plan.name === currentPlan) return { label: t('plans.yourPlan') }
    const isUpgrade = getPlanRank(plans, plan.name) > getPlanRank(plans, currentPlan)
    const label = t(isUpgrade ? 'plans.upgradeTo' : 'plans.switchTo', { plan: t(`plans.names.${plan.name}`) })
    if (!canPurchase) return { label }
    if (isUpgrade) return { label, note: t('plans.priceInStore'), onPress: () => onChangePlan() }
    // A plan that an operator granted outranks any lower purchase.
    if (!subscription) return { label, note: t('plans.grantedNote') }
    return { label, onPress: () => setIsConfirming(true) }
  }

  const { label, note, onPress } = describeChange()
  return (
    <Footer>
      {note && (
        <AppText variant="secondary" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
          {note}
        </AppText>
      )}
      <Button
        label={label}
        variant={onPress ? 'primary' : 'secondary'}
        isLoading={isPending}
        disabled={!onPress}
        onPress={onPress}
      />
      {isConfirming && (
        <DowngradeSheet
          table={table}
          plan={plan}
          onConfirm={onChangePlan}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Footer>
  )
}
