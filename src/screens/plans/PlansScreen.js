import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/common/Button'
import Columns from '../../components/common/Columns'
import Notice from '../../components/common/Notice'
import QueryFallback from '../../components/common/QueryFallback'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import CurrentPlanCard from '../../components/plans/CurrentPlanCard'
import PlanCard from '../../components/plans/PlanCard'
import PlanFooter from '../../components/plans/PlanFooter'
import { usePlanActions } from '../../components/plans/usePlanActions'
import ConnectionNotice from '../../components/studio/ConnectionNotice'
import OwnerOnly from '../../components/studio/OwnerOnly'
import { spacing } from '../../constants/spacing'
import { usePlanTable, useStorePlan } from '../../queries/billing'
import { useMe } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import { getPlanRank } from '../../utils/plans'

function PlanComparison({ table, actions, onRefresh }) {
  const { t } = useTranslation()
  const { plans, currentPlan, subscription, availableStores } = table
  const { isPending, changePlan, restorePlan } = actions
  const canPurchase = availableStores.includes(useAdapters().billing.store)
  const storePlan = useStorePlan()
  const currentRank = getPlanRank(plans, currentPlan)
  const [selectedPlan, setSelectedPlan] = useState(plans[currentRank + 1] ?? plans[currentRank])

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
        canPurchase={canPurchase}
        isPending={isPending}
        onChangePlan={() => changePlan(selectedPlan, subscription)}
      />
    </>
  )
}

function Plans() {
  const { t } = useTranslation()
  const query = usePlanTable()
  const actions = usePlanActions()

  return (
    <Screen>
      <ScreenHeader title={t('plans.title')}>
        <Button
          variant="link"
          isCompact
          label={t('plans.restore')}
          disabled={actions.isPending}
          onPress={actions.restorePlan}
        />
      </ScreenHeader>
      {query.data ? (
        <PlanComparison table={query.data} actions={actions} onRefresh={query.refetch} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      )}
    </Screen>
  )
}

export default function PlansScreen() {
  const { t } = useTranslation()
  const plan = t(`plans.names.${useMe().plan.name}`)
  return (
    <OwnerOnly title={t('plans.title')} message={t('plans.askOwner', { plan })}>
      <Plans />
    </OwnerOnly>
  )
}

const styles = StyleSheet.create({
  plans: { gap: spacing.small },
})
