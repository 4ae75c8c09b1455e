import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { joinWithDots } from '../../utils/text'

/** Returns the functions that word a cost, which is a credit if negative, and a number of extra days. */
export function useImpactText() {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  const describeCost = (cost) =>
    Number(cost) < 0 ? t('extraWork.creditOf', { amount: formatMoney(-Number(cost)) }) : formatMoney(cost)
  const describeDays = (count) =>
    count > 0 ? t('extraWork.addsDays', { count }) : t('extraWork.noExtraTime')
  const describeImpact = ({ cost, days }) => joinWithDots(describeCost(cost), describeDays(days))
  return { describeCost, describeDays, describeImpact }
}
