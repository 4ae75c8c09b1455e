import Hammer from 'lucide-react-native/icons/hammer'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/common/EmptyState'
import RecordList from '../../components/common/RecordList'
import ExtraWorkCard from '../../components/extraWork/ExtraWorkCard'
import ExtraWorkTotals from '../../components/extraWork/ExtraWorkTotals'
import ListFooter from '../../components/lists/ListFooter'
import StatusFilter from '../../components/lists/StatusFilter'
import TabSplitView from '../../components/lists/TabSplitView'
import { useApprovalFilter } from '../../components/lists/useApprovalFilter'
import { ROUTES } from '../../navigation/routeNames'
import { useExtraWorkItems, useExtraWorkSummary, useHasUnsentExtraWorkChange } from '../../queries/extraWork'
import ExtraWorkScreen from './ExtraWorkScreen'

export default function ExtraWorkTab({ project }) {
  const { t } = useTranslation()
  const query = useExtraWorkItems(project.id)
  const summaryQuery = useExtraWorkSummary(project.id)
  const filter = useApprovalFilter(query.data)
  const isPending = useHasUnsentExtraWorkChange(project.id)
  const refetch = () => Promise.all([query.refetch(), summaryQuery.refetch()])

  return (
    <TabSplitView
      DetailScreen={ExtraWorkScreen}
      routeName={ROUTES.extraWork}
      records={query.data}
      filter={filter}
      placeholder={{ icon: Hammer, title: t('extraWork.chooseTitle'), message: t('extraWork.choose') }}
    >
      <RecordList
        query={{ ...query, refetch }}
        records={filter.records}
        header={
          <>
            {summaryQuery.data && query.data?.length > 0 && (
              <ExtraWorkTotals summary={summaryQuery.data} isPending={isPending} />
            )}
            <StatusFilter filter={filter} />
          </>
        }
        empty={<EmptyState icon={Hammer} title={t('extraWork.emptyTitle')} message={t('extraWork.empty')} />}
        renderRecord={(item) => <ExtraWorkCard item={item} />}
      />
      <ListFooter project={project} addLabel={t('extraWork.add')} formRouteName={ROUTES.extraWorkForm} />
    </TabSplitView>
  )
}
