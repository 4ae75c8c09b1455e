import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'
import Card from './Card'
import Touchable from './Touchable'

/** Figures side by side. `items` holds `{ value, label, color, onPress }`. */
export default function Stats({ items }) {
  const { colors } = useTheme()
  return (
    <Card isFlush style={styles.row}>
      {items.map(({ value, label, color, onPress }, index) => {
        const Container = onPress ? Touchable : View
        return (
          <Container
            key={label}
            accessible
            onPress={onPress}
            style={[styles.item, index > 0 && styles.divided, { borderColor: colors.border }]}
          >
            <AppText variant="title" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {value}
            </AppText>
            <AppText variant="secondary" color="textMuted" isCentered maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
          </Container>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small, paddingVertical: spacing.medium },
  item: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.small },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth },
})
