import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'

/** Buttons side by side, or stacked where their labels do not fit. Give each the style `ROW_BUTTON`. */
export default function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>
}

export const ROW_BUTTON = { flexGrow: 1, flexShrink: 1 }

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
})
