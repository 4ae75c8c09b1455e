import Wrench from 'lucide-react-native/icons/wrench'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/common/EmptyState'
import RecordList from '../../components/common/RecordList'
import ListFooter from '../../components/lists/ListFooter'
import StatusFilter, { useStatusFilter } from '../../components/lists/StatusFilter'
import TabSplitView from '../../components/lists/TabSplitView'
import SnagCard from '../../components/snags/SnagCard'
import { ROUTES } from '../../navigation/routeNames'
import { SNAG_STATUSES, useSnags } from '../../queries/snags'
import SnagScreen from './SnagScreen'

export default function SnagsTab({ project }) {
  const { t } = useTranslation()
  const query = useSnags(project.id)
  const statuses = SNAG_STATUSES.map((value) => ({ value, label: t(`snags.statuses.${value}`) }))
  const filter = useStatusFilter(query.data, statuses, (snag) => snag.status)

  return (
    <TabSplitView
      DetailScreen={SnagScreen}
      routeName={ROUTES.snag}
      records={query.data}
      filter={filter}
      placeholder={{ icon: Wrench, title: t('snags.chooseTitle'), message: t('snags.choose') }}
    >
      <RecordList
        query={query}
        records={filter.records}
        header={<StatusFilter filter={filter} />}
        empty={<EmptyState icon={Wrench} title={t('snags.emptyTitle')} message={t('snags.empty')} />}
        renderRecord={(snag) => <SnagCard snag={snag} />}
      />
      <ListFooter
        project={project}
        addLabel={t('snags.add')}
        formRouteName={ROUTES.snagForm}
        report={query.data?.length > 0 && { type: 'snagList', label: t('snags.report') }}
      />
    </TabSplitView>
  )
}
