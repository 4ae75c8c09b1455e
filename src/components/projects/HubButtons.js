import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import Button from '../common/Button'

/** "Share client link" and "Set site pin". `actions` comes from `useProjectActions`. */
export default function HubButtons({ actions: { shareLink, openPin }, style }) {
  return (
    <View style={[styles.row, style]}>
      <Button
        variant="secondary"
        isCompact
        icon={shareLink.icon}
        label={shareLink.title}
        onPress={shareLink.onPress}
        style={styles.button}
      />
      {openPin && (
        <Button
          variant="secondary"
          isCompact
          icon={openPin.icon}
          label={openPin.title}
          onPress={openPin.onPress}
          style={styles.button}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1, maxWidth: '100%' },
})
