import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { useIsTablet } from '../../hooks/useIsTablet'
import { useLineLimit } from '../../hooks/useLineLimit'
import { useProjectWithUnsentWork } from '../../queries/projects'
import { countDaysBetween } from '../../utils/dates'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import Card from '../common/Card'
import SyncBadge from '../sync/SyncBadge'
import { describeStage } from './describeProject'
import ProjectCover from './ProjectCover'
import StageSegments from './StageSegments'

const MAX_RELATIVE_DAY_COUNT = 60

function describeLastVisit(t, { getToday, formatDate }, date) {
  if (!date) return t('projects.notVisited')
  const dayCount = countDaysBetween(date, getToday())
  if (dayCount <= 0) return t('projects.visitedToday')
  if (dayCount === 1) return t('projects.visitedYesterday')
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) return t('projects.visitedDaysAgo', { dayCount })
  return t('projects.visitedOn', { date: formatDate(date) })
}

function StatusBadge({ project: { readOnlyReason, waitingCount } }) {
  const { t } = useTranslation()
  if (readOnlyReason === 'project_over_limit') return <Badge icon={Lock} label={t('projects.readOnly')} />
  return waitingCount > 0 && <Badge tone="warning" label={t('projects.waitingCount', { waitingCount })} />
}

export default function ProjectCard({ project: listedProject, onPress }) {
  const { t } = useTranslation()
  const isTablet = useIsTablet()
  const lineLimit = useLineLimit(2)
  const project = useProjectWithUnsentWork(listedProject)
  const lastVisit = describeLastVisit(t, useFormat(), project.lastVisitDate)

  return (
    <Card isFlush onPress={onPress} style={styles.card}>
      <ProjectCover project={project} style={[styles.cover, isTablet && styles.tabletCover]} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="heading" numberOfLines={lineLimit} style={styles.title}>
            {project.name}
          </AppText>
          <SyncBadge record={project}>
            <StatusBadge project={project} />
          </SyncBadge>
        </View>
        <AppText variant="secondary" color="textMuted" numberOfLines={lineLimit}>
          {joinWithDots(project.clientName, lastVisit)}
        </AppText>
        {project.currentStage && (
          <>
            <StageSegments currentStage={project.currentStage} />
            <AppText variant="secondary" numberOfLines={lineLimit}>
              {describeStage(t, project)}
            </AppText>
          </>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { width: '100%', aspectRatio: 2.6 },
  tabletCover: { aspectRatio: 1.6 },
  body: { paddingHorizontal: 14, paddingVertical: spacing.medium },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
    marginBottom: 2,
  },
  title: { maxWidth: '100%' },
})
