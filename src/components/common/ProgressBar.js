import { StyleSheet, View } from 'react-native'
import { radius } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ fraction, label }) {
  const { colors } = useTheme()
  const percent = Math.round(fraction * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radius.pill },
})
