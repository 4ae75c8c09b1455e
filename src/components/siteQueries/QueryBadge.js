import Check from 'lucide-react-native/icons/check'
import ClockAlert from 'lucide-react-native/icons/clock-alert'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { getQueryStatus } from '../../queries/siteQueries'
import { countDaysBetween } from '../../utils/dates'
import Badge from '../common/Badge'

export default function QueryBadge({ siteQuery }) {
  const { t } = useTranslation()
  const { getToday } = useFormat()
  const status = getQueryStatus(siteQuery)
  const overdueDayCount = countDaysBetween(siteQuery.neededBy, getToday())

  if (status === 'answered')
    return <Badge tone="success" icon={Check} label={t('queries.statuses.answered')} />
  if (status === 'overdue' && overdueDayCount > 0) {
    return (
      <Badge tone="danger" icon={ClockAlert} label={t('queries.overdueBy', { count: overdueDayCount })} />
    )
  }
  if (overdueDayCount === 0) return <Badge tone="warning" label={t('queries.neededToday')} />
  return <Badge tone="info" label={t('queries.statuses.open')} />
}
