import { ScrollView, StyleSheet, View } from 'react-native'
import { TOUCH_TARGET, radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'
import Touchable from './Touchable'

/** One choice among `options` of `{ value, label, count }`. They scroll sideways unless `isWrapped`. */
export default function Chips({ options, value, onChange, isWrapped, background = 'card' }) {
  const { colors } = useTheme()

  const chips = options.map((option) => {
    const isSelected = option.value === value
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors[background] }]}>
          <AppText variant="secondary" color={isSelected ? 'onAccent' : 'textMuted'} style={styles.label}>
            {option.count === undefined ? option.label : `${option.label} ${option.count}`}
          </AppText>
        </View>
      </Touchable>
    )
  })

  if (isWrapped) return <View style={styles.wrappedRow}>{chips}</View>
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrolledRow}
    >
      {chips}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrolledRow: { gap: spacing.small, paddingHorizontal: spacing.gutter },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: spacing.tiny },
  chip: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.small, borderRadius: radius.pill },
  label: { fontWeight: '700' },
})
