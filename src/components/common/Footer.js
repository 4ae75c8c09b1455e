import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { READABLE_WIDTH, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'

/** Pins a screen's primary action above the home bar. */
export default function Footer({ children, onLayout }) {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const colorStyle = { backgroundColor: colors.background, borderTopColor: colors.border }
  return (
    <View onLayout={onLayout} style={[styles.footer, colorStyle, { paddingBottom: bottom + spacing.medium }]}>
      <View style={styles.content}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.medium, borderTopWidth: StyleSheet.hairlineWidth },
  content: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
})
