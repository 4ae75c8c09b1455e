import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import PendingTotalsBadge from '../sync/PendingTotalsBadge'
import ImpactCard from './ImpactCard'
import { useImpactText } from './useImpactText'

/** The server's last `summary`. `isPending` marks it as outdated by unsent work. */
export default function ExtraWorkTotals({ summary, isPending }) {
  const { t } = useTranslation()
  const { describeImpact } = useImpactText()
  const waitingImpact = describeImpact({ cost: summary.waitingCost, days: summary.waitingDays })
  return (
    <ImpactCard
      label={t('extraWork.approvedTotal')}
      cost={summary.approvedCost}
      days={summary.approvedDays}
      note={summary.waitingCount > 0 && t('extraWork.waitingTotal', { impact: waitingImpact })}
      badge={isPending && <PendingTotalsBadge />}
      style={styles.card}
    />
  )
}

const styles = StyleSheet.create({
  card: { marginTop: 6 },
})
