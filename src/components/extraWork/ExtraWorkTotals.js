import { useTranslation } from 'react-i18next'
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
    />
  )
}
