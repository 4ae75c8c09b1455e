import ClockAlert from 'lucide-react-native/icons/clock-alert'
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { getQueryStatus } from '../../queries/siteQueries'
import ItemCard from '../lists/ItemCard'
import Quote from '../lists/Quote'
import SyncBadge from '../sync/SyncBadge'
import QueryBadge from './QueryBadge'

export default function QueryCard({ siteQuery }) {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const isOverdue = getQueryStatus(siteQuery) === 'overdue'
  return (
    <ItemCard
      record={siteQuery}
      routeName={ROUTES.query}
      title={siteQuery.question}
      subtitle={t('queries.neededByDate', { date: formatDate(siteQuery.neededBy) })}
      photo={siteQuery.photos[0]}
      icon={isOverdue ? ClockAlert : MessageCircleQuestionMark}
      tone={isOverdue ? 'danger' : 'textMuted'}
      badges={
        <>
          <QueryBadge siteQuery={siteQuery} />
          <SyncBadge record={siteQuery} />
        </>
      }
    >
      <Quote text={siteQuery.answer} tone="success" />
    </ItemCard>
  )
}
