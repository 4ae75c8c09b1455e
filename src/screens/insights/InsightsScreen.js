import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Chips from '../../components/common/Chips'
import Columns from '../../components/common/Columns'
import QueryFallback from '../../components/common/QueryFallback'
import Screen from '../../components/common/Screen'
import ScrollContent from '../../components/common/ScrollContent'
import TabHeader from '../../components/common/TabHeader'
import DecisionsCard from '../../components/insights/DecisionsCard'
import FeesCard from '../../components/insights/FeesCard'
import ProgressCard from '../../components/insights/ProgressCard'
import VisitsCard from '../../components/insights/VisitsCard'
import { useInsights } from '../../queries/insights'

const PERIOD_DAYS = [30, 90, 365]
const DEFAULT_DAYS = 90

export default function InsightsScreen() {
  const { t } = useTranslation()
  const [days, setDays] = useState(DEFAULT_DAYS)
  const query = useInsights(days, useIsFocused())
  const insights = query.data
  const bucketSize = insights?.period.bucketSize
  const periods = PERIOD_DAYS.map((count) => ({ value: count, label: t('common.dayCount', { count }) }))

  return (
    <Screen>
      <TabHeader title={t('navigation.insights')} />
      <ScrollContent isFullWidth onRefresh={query.refetch}>
        <Chips options={periods} value={days} onChange={setDays} />
        {insights ? (
          <Columns key={days}>
            <VisitsCard visits={insights.visits} bucketSize={bucketSize} />
            <DecisionsCard decisions={insights.decisions} bucketSize={bucketSize} />
            <ProgressCard progress={insights.progress} />
            {insights.fees && <FeesCard fees={insights.fees} bucketSize={bucketSize} />}
          </Columns>
        ) : (
          <QueryFallback query={query} hasPhotos />
        )}
      </ScrollContent>
    </Screen>
  )
}
