import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import AppText from '../common/AppText'

/** Returns the style of the box around a field's input. */
export function getInputBoxStyle(colors, { hasError, isFocused }) {
  const borderColor = isFocused ? colors.accent : colors.border
  return [
    styles.inputBox,
    { backgroundColor: colors.card, borderColor: hasError ? colors.danger : borderColor },
  ]
}

/** A field's label, its input, and beneath them the `error` or else the `hint`. */
export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {Boolean(error || hint) && (
        <AppText variant="secondary" color={error ? 'danger' : 'textMuted'} aria-live="polite">
          {error || hint}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputBox: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    borderWidth: 1,
    borderRadius: radius.button,
  },
})
