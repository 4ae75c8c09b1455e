import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from './AppText'
import IconTile from './IconTile'

/** The empty state of one card. EmptyState is for a whole screen. */
export default function EmptyHint({ icon, message }) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  message: { flex: 1 },
})
