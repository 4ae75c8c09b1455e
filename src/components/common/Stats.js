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
    <Card isFlush>
      <View style={styles.row}>
        {items.map(({ value, label, color, onPress }) => {
          const Container = onPress ? Touchable : View
          return (
            <Container
              key={label}
              accessible
              onPress={onPress}
              style={[styles.item, { borderColor: colors.border }]}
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
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  // The card clips the left border of the first item of each line, also when large text wraps the items.
  row: {
    marginLeft: -1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.small,
    paddingVertical: spacing.medium,
  },
  item: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.small,
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
})
