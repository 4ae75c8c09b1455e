import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useStorePlan } from '../../queries/billing'
import { useIsOnline } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import { getPlanRank } from '../../utils/plans'
import Button from '../common/Button'
import Columns from '../common/Columns'
import Notice from '../common/Notice'
import ScrollContent from '../common/ScrollContent'
import ConnectionNotice from '../common/ConnectionNotice'
import CurrentPlanCard from './CurrentPlanCard'
import PlanCard from './PlanCard'
import PlanFooter from './PlanFooter'
import { usePlanActions } from './usePlanActions'

/**
 * The current plan and its usage, every plan of `table`, and the button that changes to the selected one.
 * The next higher plan is preselected, or the next that has `feature`.
 */
export default function PlanComparison({ table, feature, onRefresh }) {
  const { t } = useTranslation()
  const { plans, currentPlan, subscription, availableStores } = table
  const { isPending, changePlan, restorePlan } = usePlanActions()
  const isOnline = useIsOnline()
  const canPurchase = availableStores.includes(useAdapters().billing.store)
  const storePlan = useStorePlan()
  const currentRank = getPlanRank(plans, currentPlan)
  const nextPlan = plans.slice(currentRank + 1).find(({ features }) => !feature || features.includes(feature))
  const [selectedPlan, setSelectedPlan] = useState(nextPlan ?? plans[currentRank])

  const summaryColumn = (
    <>
      <ConnectionNotice message={t('plans.offline')} />
      {!canPurchase && <Notice message={t('errors.store_unavailable')} />}
      {getPlanRank(plans, storePlan) > currentRank && (
        <Notice
          tone="warning"
          message={t('plans.unrestored', { plan: t(`plans.names.${storePlan}`) })}
          action={{ label: t('plans.restoreShort'), disabled: isPending, onPress: restorePlan }}
        />
      )}
      <CurrentPlanCard table={table} />
      <Button
        variant="link"
        isCompact
        label={t('plans.restore')}
        disabled={isPending || !isOnline}
        onPress={restorePlan}
      />
    </>
  )
  const planCards = plans.map((plan, rank) => (
    <PlanCard
      key={plan.name}
      plan={plan}
      lowerPlan={plans[rank - 1]}
      allFeatures={plans.at(-1).features}
      isCurrent={rank === currentRank}
      isSelected={plan.name === selectedPlan.name}
      onPress={() => setSelectedPlan(plan)}
    />
  ))

  return (
    <>
      <ScrollContent isFullWidth onRefresh={onRefresh}>
        <Columns>
          {summaryColumn}
          <View role="radiogroup" style={styles.plans}>
            {planCards}
          </View>
        </Columns>
      </ScrollContent>
      <PlanFooter
        table={table}
        plan={selectedPlan}
        canPurchase={canPurchase && isOnline}
        isPending={isPending}
        onChangePlan={() => changePlan(selectedPlan, subscription)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  plans: { gap: spacing.small },
})
