import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import ImpactCard from './ImpactCard'
import { useImpactText } from './useImpactText'

export default function ExtraWorkTotals({ summary }) {
  const { t } = useTranslation()
  const { describeImpact } = useImpactText()
  const waitingImpact = describeImpact({ cost: summary.waitingCost, days: summary.waitingDays })
  return (
    <ImpactCard
      label={t('extraWork.approvedTotal')}
      cost={summary.approvedCost}
      days={summary.approvedDays}
      note={summary.waitingCount > 0 && t('extraWork.waitingTotal', { impact: waitingImpact })}
      style={styles.card}
    />
  )
}

const styles = StyleSheet.create({
  card: { marginTop: 6 },
})
