import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/common/EmptyState'
import RecordList from '../../components/common/RecordList'
import ListFooter from '../../components/lists/ListFooter'
import StatusFilter, { useStatusFilter } from '../../components/lists/StatusFilter'
import TabSplitView from '../../components/lists/TabSplitView'
import QueryCard from '../../components/siteQueries/QueryCard'
import { ROUTES } from '../../navigation/routeNames'
import { QUERY_STATUSES, getQueryStatus, useSiteQueries } from '../../queries/siteQueries'
import QueryScreen from './QueryScreen'

export default function QueriesTab({ project }) {
  const { t } = useTranslation()
  const query = useSiteQueries(project.id)
  const statuses = QUERY_STATUSES.map((value) => ({ value, label: t(`queries.statuses.${value}`) }))
  const filter = useStatusFilter(query.data, statuses, getQueryStatus)

  return (
    <TabSplitView
      DetailScreen={QueryScreen}
      routeName={ROUTES.query}
      records={query.data}
      filter={filter}
      placeholder={{
        icon: MessageCircleQuestionMark,
        title: t('queries.chooseTitle'),
        message: t('queries.choose'),
      }}
    >
      <RecordList
        query={query}
        records={filter.records}
        header={<StatusFilter filter={filter} />}
        empty={
          <EmptyState
            icon={MessageCircleQuestionMark}
            title={t('queries.emptyTitle')}
            message={t('queries.empty')}
          />
        }
        renderRecord={(siteQuery) => <QueryCard siteQuery={siteQuery} />}
      />
      <ListFooter project={project} addLabel={t('queries.add')} formRouteName={ROUTES.queryForm} />
    </TabSplitView>
  )
}
