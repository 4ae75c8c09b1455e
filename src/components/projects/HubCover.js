import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import { describeProject } from './describeProject'
import HubButtons from './HubButtons'
import ProjectCover from './ProjectCover'

/** The part of the cover between the status bar and the panel. */
export const COVER_HEIGHT = 156

/** Darkens the top of a photo, so that the status bar is legible on it. */
function StatusBarScrim({ height }) {
  return (
    <Svg width="100%" height={height} style={styles.scrim} aria-hidden>
      <Defs>
        <LinearGradient id="status-bar-scrim" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="black" stopOpacity={0.5} />
          <Stop offset="1" stopColor="black" stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#status-bar-scrim)" />
    </Svg>
  )
}

/** The cover photo, and the panel over it with the project's name and buttons. */
export default function HubCover({ project, actions, onLayout }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()
  const summary = describeProject(t, project)

  return (
    <View onLayout={onLayout}>
      <ProjectCover
        project={project}
        style={{ height: top + COVER_HEIGHT + radius.panel, paddingTop: top, paddingBottom: radius.panel }}
      />
      {project.coverUrl && <StatusBarScrim height={top + 64} />}
      <View style={[styles.panel, { backgroundColor: colors.background }]}>
        <AppText variant="title" role="heading">
          {project.name}
        </AppText>
        {Boolean(summary) && (
          <AppText variant="secondary" color="textMuted">
            {summary}
          </AppText>
        )}
        <HubButtons actions={actions} style={styles.buttons} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0 },
  panel: {
    marginTop: -radius.panel,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.tiny,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  buttons: { marginTop: spacing.medium },
})
