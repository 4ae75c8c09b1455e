import { useTranslation } from 'react-i18next'
import QueryFallback from '../../components/common/QueryFallback'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import PlanComparison from '../../components/plans/PlanComparison'
import OwnerOnly from '../../components/studio/OwnerOnly'
import { usePlanTable } from '../../queries/billing'
import { useMe } from '../../queries/session'

function PlansContent({ feature }) {
  const { t } = useTranslation()
  const query = usePlanTable()

  return (
    <Screen>
      <ScreenHeader title={t('plans.title')} />
      {query.data ? (
        <PlanComparison table={query.data} feature={feature} onRefresh={query.refetch} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      )}
    </Screen>
  )
}

export default function PlansScreen({ route }) {
  const { t } = useTranslation()
  const plan = t(`plans.names.${useMe().plan.name}`)
  return (
    <OwnerOnly title={t('plans.title')} message={t('plans.askOwner', { plan })}>
      <PlansContent feature={route.params?.feature} />
    </OwnerOnly>
  )
}
