import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { isFeePaid } from '../../utils/fees'
import Badge from '../common/Badge'

export default function FeeBadge({ fee }) {
  const { t } = useTranslation()
  const { formatDate, getToday } = useFormat()

  if (isFeePaid(fee)) return <Badge tone="success" icon={Check} label={t('fees.paid')} />
  if (fee.isOverdue) return <Badge tone="danger" label={t('fees.daysOverdue', { count: fee.overdueDays })} />
  if (fee.dueDate === getToday()) return <Badge tone="warning" label={t('fees.dueToday')} />
  return <Badge label={t('fees.dueOn', { date: formatDate(fee.dueDate, { month: 'short' }) })} />
}
