import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'

/** One segment for each stage, filled up to the current one. */
export default function StageSegments({ currentStage: { number, stageCount, isComplete } }) {
  const { colors } = useTheme()
  const fillColor = isComplete ? colors.success : colors.accent
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: stageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < number ? fillColor : colors.border }]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tiny, marginVertical: spacing.small },
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
})
