import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TOUCH_TARGET, spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { useMe } from '../../queries/session'
import { abbreviateAmount } from '../../utils/chartScale'
import AppText from '../common/AppText'
import ProgressBar from '../common/ProgressBar'
import Touchable from '../common/Touchable'
import InsightCard from './InsightCard'
import PeriodChart from './PeriodChart'

const HOURS_PER_DAY = 24

const formatPercent = (share) => `${Math.round(share * 100)}%`

function describeDuration(t, hours) {
  if (hours < 1) return t('insights.underAnHour')
  if (hours < 2 * HOURS_PER_DAY) return t('insights.hourCount', { count: Math.round(hours) })
  return t('common.dayCount', { count: Math.round(hours / HOURS_PER_DAY) })
}

export function ProgressCard({ progress }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <InsightCard
      title={t('insights.progress')}
      figure={formatPercent(progress.signedOffShare)}
      caption={t('insights.progressCaption', progress)}
      isEmpty={progress.stageCount === 0}
      emptyMessage={t('insights.noProgress')}
    >
      {progress.projects.map((project) => (
        <Touchable
          key={project.id}
          onPress={() => navigation.navigate(ROUTES.project, { projectId: project.id, tab: 'stages' })}
          style={styles.project}
        >
          <View style={styles.projectTexts}>
            <AppText variant="strong" numberOfLines={1} style={styles.projectName}>
              {project.name}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {t('insights.stageShare', project)}
            </AppText>
          </View>
          <ProgressBar fraction={project.signedOffShare} label={project.name} />
        </Touchable>
      ))}
    </InsightCard>
  )
}

export function DecisionsCard({ decisions, bucketSize }) {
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

export function VisitsCard({ visits, bucketSize }) {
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

export function FeesCard({ fees, bucketSize }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  const { currency } = useMe().studio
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
      emptyMessage={t('insights.noFees')}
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

const styles = StyleSheet.create({
  project: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 6 },
  projectTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  projectName: { flex: 1 },
})
