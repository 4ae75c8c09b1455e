import Send from 'lucide-react-native/icons/send'
import SwatchBook from 'lucide-react-native/icons/swatch-book'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import EmptyState from '../../components/common/EmptyState'
import Notice from '../../components/common/Notice'
import RecordList from '../../components/common/RecordList'
import ListFooter from '../../components/lists/ListFooter'
import StatusFilter from '../../components/lists/StatusFilter'
import TabSplitView from '../../components/lists/TabSplitView'
import { useApprovalFilter } from '../../components/lists/useApprovalFilter'
import SendSelectionFooter from '../../components/specs/SendSelectionFooter'
import SpecCard from '../../components/specs/SpecCard'
import { useSpecSelection } from '../../components/specs/useSpecSelection'
import { ROUTES } from '../../navigation/routeNames'
import { useSpecs } from '../../queries/specs'
import SpecScreen from './SpecScreen'

const MAX_GRID_FONT_SCALE = 1.4

function GridHeader({ project, filter, selection }) {
  const { t } = useTranslation()
  const sendableCount = selection.sendableSpecs.length
  if (selection.isActive) return <Notice icon={Send} message={t('specs.selectHint')} style={styles.hint} />
  return (
    <>
      <StatusFilter filter={filter} />
      {sendableCount > 0 && !project.readOnlyReason && (
        <Notice
          tone="textMuted"
          icon={Send}
          message={t('specs.sendableCount', { count: sendableCount })}
          action={{ label: t('specs.select'), onPress: selection.startSelecting }}
          style={styles.notice}
        />
      )}
    </>
  )
}

export default function SpecsTab({ project }) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const query = useSpecs(project.id)
  const filter = useApprovalFilter(query.data)
  const selection = useSpecSelection(query.data)
  const hasApprovedSpec = query.data?.some(({ approvalStatus }) => approvalStatus === 'approved')

  return (
    <TabSplitView
      // Selecting closes the pane, whose own Send would compete with that of the selection.
      key={selection.isActive ? 'selecting' : 'browsing'}
      initialRecord={selection.isActive ? null : query.data?.[0]}
      DetailScreen={SpecScreen}
      routeName={ROUTES.spec}
      records={query.data}
      filter={filter}
      placeholder={{ icon: SwatchBook, title: t('specs.chooseTitle'), message: t('specs.choose') }}
    >
      <RecordList
        query={query}
        records={selection.isActive ? selection.sendableSpecs : filter.records}
        numColumns={fontScale > MAX_GRID_FONT_SCALE ? 1 : 2}
        hasPhotos
        header={<GridHeader project={project} filter={filter} selection={selection} />}
        empty={
          !selection.isActive && (
            <EmptyState icon={SwatchBook} title={t('specs.emptyTitle')} message={t('specs.empty')} />
          )
        }
        renderRecord={(spec) => (
          <SpecCard
            spec={spec}
            isChecked={selection.selectedSpecs.includes(spec)}
            onToggle={selection.isActive && (() => selection.toggleSpec(spec))}
          />
        )}
      />
      {selection.isActive ? (
        <SendSelectionFooter project={project} selection={selection} />
      ) : (
        <ListFooter
          project={project}
          addLabel={t('specs.add')}
          formRouteName={ROUTES.specForm}
          report={hasApprovedSpec && { type: 'contractorSheet', label: t('specs.report') }}
        />
      )}
    </TabSplitView>
  )
}

const styles = StyleSheet.create({
  hint: { marginVertical: 6 },
  notice: { marginBottom: 6 },
})
