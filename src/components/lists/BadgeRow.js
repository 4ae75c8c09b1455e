import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'

export default function BadgeRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tiny },
})
