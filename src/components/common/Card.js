import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import Touchable from './Touchable'

/** With `onPress` the whole card is a button. `isFlush` drops the padding, for photos and rows. */
export default function Card({ isFlush, isSelected, style, ...props }) {
  const { colors } = useTheme()
  const Container = props.onPress ? Touchable : View
  const backgroundColor = isSelected ? colors.cardRaised : colors.card
  return <Container style={[styles.card, !isFlush && styles.padded, { backgroundColor }, style]} {...props} />
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: 14, gap: spacing.small },
})
