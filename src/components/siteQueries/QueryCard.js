import ClockAlert from 'lucide-react-native/icons/clock-alert'
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import ItemCard from '../lists/ItemCard'
import Quote from '../lists/Quote'
import SyncBadge from '../sync/SyncBadge'
import QueryBadge from './QueryBadge'

export default function QueryCard({ siteQuery }) {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  return (
    <ItemCard
      record={siteQuery}
      routeName={ROUTES.query}
      title={siteQuery.question}
      subtitle={t('queries.neededByDate', { date: formatDate(siteQuery.neededBy) })}
      photo={siteQuery.photos[0]}
      icon={siteQuery.isOverdue ? ClockAlert : MessageCircleQuestionMark}
      tone={siteQuery.isOverdue ? 'danger' : 'textMuted'}
      badges={
        <SyncBadge record={siteQuery}>
          <QueryBadge siteQuery={siteQuery} />
        </SyncBadge>
      }
    >
      <Quote text={siteQuery.answer} tone="success" />
    </ItemCard>
  )
}
