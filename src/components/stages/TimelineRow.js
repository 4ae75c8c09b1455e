import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'

const MARKER_SIZE = 28
const MARKER_TOP = 12
// The line runs through the gap that RecordList leaves between two rows.
const HALF_GAP = spacing.medium / 2

/** Draws `children` beside the timeline's marker for `stages[index]`. The line is orange after a signed-off stage. */
export default function TimelineRow({ stages, index, children }) {
  const { colors } = useTheme()
  const { status } = stages[index]
  const isSignedOff = status === 'signed_off'
  const isPlanned = status === 'planned'
  const getLineStyle = (stage) => ({
    backgroundColor: stage.status === 'signed_off' ? colors.accent : colors.border,
  })
  const markerStyle = {
    backgroundColor: isSignedOff ? colors.accent : colors.background,
    borderColor: isPlanned ? colors.border : colors.accent,
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.markerColumn}>
        {index > 0 && <View style={[styles.line, styles.upperLine, getLineStyle(stages[index - 1])]} />}
        {index < stages.length - 1 && (
          <View style={[styles.line, styles.lowerLine, getLineStyle(stages[index])]} />
        )}
        <View style={[styles.marker, markerStyle]}>
          {isSignedOff ? (
            <Check size={16} strokeWidth={3} color={colors.onAccent} />
          ) : (
            <AppText
              variant="caption"
              color={isPlanned ? 'textMuted' : 'accentText'}
              maxFontSizeMultiplier={1}
            >
              {index + 1}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  markerColumn: { width: MARKER_SIZE },
  line: { position: 'absolute', left: MARKER_SIZE / 2 - 1, width: 2 },
  upperLine: { top: -HALF_GAP, height: MARKER_TOP + HALF_GAP },
  lowerLine: { top: MARKER_TOP + MARKER_SIZE, bottom: -HALF_GAP },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: MARKER_TOP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  content: { flex: 1 },
})
