import Camera from 'lucide-react-native/icons/camera'
import { useTranslation } from 'react-i18next'
import { formatPercent } from './formatPercent'
import InsightCard from './InsightCard'
import PeriodChart from './PeriodChart'

export default function VisitsCard({ visits, bucketSize }) {
  const { t } = useTranslation()
  const series = [
    { label: t('overview.verified'), color: 'accent', getValue: (bucket) => bucket.verifiedCount },
    {
      label: t('insights.unverified'),
      color: 'textMuted',
      getValue: (bucket) => bucket.visitCount - bucket.verifiedCount,
    },
  ]
  return (
    <InsightCard
      title={t('insights.visits')}
      figure={visits.visitCount}
      caption={t('insights.visitsCaption', { percent: formatPercent(visits.verifiedShare) })}
      isEmpty={visits.visitCount === 0}
      emptyIcon={Camera}
      emptyMessage={t('insights.noVisits')}
    >
      <PeriodChart
        buckets={visits.series}
        totals={visits}
        bucketSize={bucketSize}
        series={series}
        isStacked
      />
    </InsightCard>
  )
}
