import Info from 'lucide-react-native/icons/info'
import { StyleSheet, View } from 'react-native'
import { getTint } from '../../constants/colors'
import { radius, spacing } from '../../constants/spacing'
import { useIsLargeText } from '../../hooks/useIsLargeText'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'
import Button from './Button'

/** Explains a state: pending, failed, read-only or plan-locked. `action` is `{ label, onPress }`. */
export default function Notice({ message, tone = 'info', icon: Icon = Info, action, style }) {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: getTint(colors[tone]) }, style]}>
      <Icon size={18} color={colors[tone]} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="link"
          isCompact
          style={isLargeText ? styles.stackedAction : styles.action}
          {...action}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.button,
  },
  message: { flex: 1, paddingVertical: spacing.medium },
  stackedAction: { width: '100%', marginTop: -spacing.small },
  action: { maxWidth: '40%', marginRight: -spacing.medium },
})
