import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Card from '../../components/common/Card'
import EmptyState from '../../components/common/EmptyState'
import QueryFallback from '../../components/common/QueryFallback'
import RecordList from '../../components/common/RecordList'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import OverviewRow from '../../components/overview/OverviewRow'
import SyncBanner from '../../components/sync/SyncBanner'
import { spacing } from '../../constants/spacing'
import { useIsTablet } from '../../hooks/useIsTablet'
import { useOverviewSection, useRowsWithUnsentVisits } from '../../queries/overview'
import ItemSplitView from './ItemSplitView'

// A project opens at full width, so these sections have no detail pane.
const PROJECT_SECTIONS = ['unvisitedSites', 'changedProjects']

export default function OverviewSectionScreen({ route }) {
  const { t } = useTranslation()
  const { section } = route.params
  const isTablet = useIsTablet()
  const query = useOverviewSection(section)
  const visitRows = useRowsWithUnsentVisits(query.data ?? [])
  const rows = section === 'recentVisits' ? visitRows : query.data
  const listsProjects = PROJECT_SECTIONS.includes(section)

  const list = (
    <RecordList
      query={query}
      records={rows}
      numColumns={isTablet && listsProjects ? 2 : 1}
      // Unsent visits can be listed while the server's rows are missing.
      footer={!query.data && rows?.length > 0 && <QueryFallback query={query} />}
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('overview.emptyTitle')}
          message={t(`overview.empty.${section}`)}
        />
      }
      renderRecord={(row) => (
        <Card isFlush>
          <OverviewRow section={section} row={row} />
        </Card>
      )}
    />
  )

  return (
    <Screen>
      <ScreenHeader title={t(`overview.sections.${section}`)} />
      <SyncBanner style={styles.banner} />
      {listsProjects ? list : <ItemSplitView isEmpty={!query.data?.length}>{list}</ItemSplitView>}
    </Screen>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter },
})
