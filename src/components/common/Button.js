import { ActivityIndicator, StyleSheet } from 'react-native'
import { getTint } from '../../constants/colors'
import { TOUCH_TARGET, radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'
import Touchable from './Touchable'

const VARIANTS = {
  primary: { textColor: 'onAccent', getBackground: (colors) => colors.accent },
  secondary: { textColor: 'text', getBackground: (colors) => colors.card },
  // For use on a card or in a sheet, where `secondary` would have no edge.
  raised: { textColor: 'text', getBackground: (colors) => colors.cardRaised },
  danger: { textColor: 'danger', getBackground: (colors) => getTint(colors.danger) },
  link: { textColor: 'accentText', getBackground: () => 'transparent' },
}

export default function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact,
  isLoading,
  style,
  ...props
}) {
  const { colors } = useTheme()
  const { textColor, getBackground } = VARIANTS[variant]

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: getBackground(colors) }, style]}
      {...props}
      disabled={props.disabled || isLoading}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[textColor]} />
      ) : (
        Icon && <Icon size={18} color={colors[textColor]} />
      )}
      <AppText
        variant="strong"
        color={textColor}
        isCentered
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radius.button,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.medium },
  label: { flexShrink: 1, fontSize: 16 },
  compactLabel: { fontSize: 14 },
})
