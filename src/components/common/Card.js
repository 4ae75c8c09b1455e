import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import Touchable from './Touchable'

/** With `onPress` the whole card is a button. `isFlush` drops the padding, for photos and rows. */
export default function Card({ isFlush, isSelected, style, children, ...props }) {
  const { colors } = useTheme()
  const Container = props.onPress ? Touchable : View
  return (
    <Container
      style={[styles.card, !isFlush && styles.padded, { backgroundColor: colors.card }, style]}
      {...props}
    >
      {children}
      {isSelected && <View style={[styles.selection, { borderColor: colors.accent }]} />}
    </Container>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  // An overlay, because a border would move the content.
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  padded: { padding: 14, gap: spacing.small },
})
