import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'

export default function BadgeRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tiny },
})
