import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import DraftingCompass from 'lucide-react-native/icons/drafting-compass'
import Plus from 'lucide-react-native/icons/plus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import Button from '../../components/common/Button'
import EmptyState from '../../components/common/EmptyState'
import Footer from '../../components/common/Footer'
import Notice from '../../components/common/Notice'
import RecordList from '../../components/common/RecordList'
import DrawingCard from '../../components/drawings/DrawingCard'
import { hasOutdatedHolder } from '../../components/drawings/recipients'
import { useDrawingSummaries } from '../../components/drawings/useDrawingSummaries'
import ButtonRow, { ROW_BUTTON } from '../../components/lists/ButtonRow'
import StatusFilter, { useStatusFilter } from '../../components/lists/StatusFilter'
import { spacing } from '../../constants/spacing'
import { useIsTablet } from '../../hooks/useIsTablet'
import { ROUTES } from '../../navigation/routeNames'

const STATUSES = ['draft', 'sent', 'change_requested', 'approved']
const MIN_TILE_WIDTH = 320

function getStatus({ newestRevision }) {
  return newestRevision?.isOnSite ? 'on_site' : (newestRevision?.approvalStatus ?? 'draft')
}

/** A tablet shows a grid and opens a drawing on its own screen, which needs the width for its comments. */
export default function DrawingsTab({ project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isTablet = useIsTablet()
  const { width } = useWindowDimensions()
  const query = useDrawingSummaries(project.id)
  const statuses = [
    ...STATUSES.map((value) => ({ value, label: t(`approvals.statuses.${value}`) })),
    { value: 'on_site', label: t('drawings.onSite') },
  ]
  const filter = useStatusFilter(query.data, statuses, getStatus)
  const hasDrawings = query.data?.length > 0
  const outdatedCount = query.data?.filter(hasOutdatedHolder).length
  const openRoute = (routeName) => navigation.navigate(routeName, { projectId: project.id })

  return (
    <>
      <RecordList
        query={query}
        records={filter.records}
        numColumns={isTablet ? Math.floor(width / MIN_TILE_WIDTH) : 1}
        header={
          <>
            <StatusFilter filter={filter} />
            {outdatedCount > 0 && (
              <Notice
                style={styles.notice}
                tone="warning"
                icon={TriangleAlert}
                message={t('register.outdatedCount', { count: outdatedCount })}
                action={{ label: t('register.seeWho'), onPress: () => openRoute(ROUTES.drawingRegister) }}
              />
            )}
          </>
        }
        empty={
          <EmptyState icon={DraftingCompass} title={t('drawings.emptyTitle')} message={t('drawings.empty')} />
        }
        renderRecord={(drawing) => <DrawingCard drawing={drawing} isTile={isTablet} />}
      />
      {(hasDrawings || !project.readOnlyReason) && (
        <Footer>
          <ButtonRow>
            {hasDrawings && (
              <Button
                label={t('register.open')}
                icon={ClipboardList}
                variant="secondary"
                onPress={() => openRoute(ROUTES.drawingRegister)}
                style={ROW_BUTTON}
              />
            )}
            {!project.readOnlyReason && (
              <Button
                label={t('drawings.add')}
                icon={Plus}
                onPress={() => openRoute(ROUTES.drawingForm)}
                style={ROW_BUTTON}
              />
            )}
          </ButtonRow>
        </Footer>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.medium / 2 },
})
