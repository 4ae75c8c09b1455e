import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHasFeature, useMe } from '../../queries/session'
import { abbreviateAmount } from '../../utils/chartScale'
import InsightCard from './InsightCard'
import PeriodChart from './PeriodChart'

export default function FeesCard({ fees, bucketSize }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  const { currency } = useMe().studio
  const hasFees = useHasFeature('fees')
  const series = [
    { label: t('insights.received'), color: 'success', getValue: (bucket) => Number(bucket.receivedAmount) },
    { label: t('insights.fellDue'), color: 'textMuted', getValue: (bucket) => Number(bucket.dueAmount) },
  ]
  return (
    <InsightCard
      title={t('insights.fees')}
      figure={formatMoney(fees.receivedAmount)}
      caption={t('insights.feesCaption', {
        outstanding: formatMoney(fees.outstandingAmount),
        overdue: formatMoney(fees.overdueAmount),
      })}
      isEmpty={[fees.receivedAmount, fees.dueAmount, fees.outstandingAmount].every(
        (amount) => Number(amount) === 0,
      )}
      emptyIcon={Wallet}
      emptyMessage={t(hasFees ? 'insights.noFees' : 'errors.plan_lacks_fees')}
    >
      <PeriodChart
        buckets={fees.series}
        totals={fees}
        bucketSize={bucketSize}
        series={series}
        formatValue={formatMoney}
        formatTick={(amount) => abbreviateAmount(amount, currency)}
      />
    </InsightCard>
  )
}
