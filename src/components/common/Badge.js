import { StyleSheet, View } from 'react-native'
import { getTint } from '../../constants/colors'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'

/** A status in words. `tone` is `success`, `warning`, `danger`, `info` or `textMuted`. */
export default function Badge({ label, tone = 'textMuted', icon: Icon, style }) {
  const { colors } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[tone]) }, style]}>
      {Icon && <Icon size={13} color={colors[tone]} />}
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
})
