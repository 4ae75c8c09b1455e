import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'
import Button from './Button'

// Clears a tab bar or a pinned action, which also rises with the keyboard.
const BOTTOM_OFFSET = 88

export default function Toast({ message, icon: Icon, tone, action }) {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message])

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.layer,
        { bottom: bottom + BOTTOM_OFFSET },
        action ? styles.withAction : styles.withoutAction,
      ]}
    >
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: colors.cardRaised, borderColor: colors.border }]}
      >
        <Icon size={18} color={colors[tone]} style={styles.icon} />
        <AppText style={styles.message}>{message}</AppText>
        {action && <Button variant="link" isCompact {...action} />}
      </View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  layer: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, alignItems: 'center' },
  withAction: { pointerEvents: 'box-none' },
  withoutAction: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    borderWidth: 1,
    borderRadius: radius.button,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1, paddingVertical: spacing.medium },
})
