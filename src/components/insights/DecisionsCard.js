import BadgeCheck from 'lucide-react-native/icons/badge-check'
import { useTranslation } from 'react-i18next'
import InsightCard from './InsightCard'
import PeriodChart from './PeriodChart'

const HOURS_PER_DAY = 24

function describeDuration(t, hours) {
  if (hours < 1) return t('insights.underAnHour')
  if (hours < 2 * HOURS_PER_DAY) return t('insights.hourCount', { count: Math.round(hours) })
  return t('common.dayCount', { count: Math.round(hours / HOURS_PER_DAY) })
}

export default function DecisionsCard({ decisions, bucketSize }) {
  const { t } = useTranslation()
  const { medianResponseHours, approvedCount, changeRequestedCount } = decisions
  const hasMedian = medianResponseHours !== null
  const series = [
    { label: t('insights.approved'), color: 'success', getValue: (bucket) => bucket.approvedCount },
    {
      label: t('insights.changeRequested'),
      // In the light theme, `warning` is as dark as `success`, so colour-blind readers could not separate them.
      color: 'accent',
      getValue: (bucket) => bucket.changeRequestedCount,
    },
  ]
  return (
    <InsightCard
      title={t('insights.decisions')}
      figure={hasMedian ? describeDuration(t, medianResponseHours) : approvedCount + changeRequestedCount}
      caption={t(hasMedian ? 'insights.medianCaption' : 'insights.recordedCaption')}
      isEmpty={approvedCount + changeRequestedCount === 0}
      emptyIcon={BadgeCheck}
      emptyMessage={t('insights.noDecisions')}
    >
      <PeriodChart
        buckets={decisions.series}
        totals={decisions}
        bucketSize={bucketSize}
        series={series}
        isStacked
      />
    </InsightCard>
  )
}
