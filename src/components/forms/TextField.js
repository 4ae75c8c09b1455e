import { useContext, useState } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, TextInput, View } from 'react-native'
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../constants/config'
import { spacing } from '../../constants/spacing'
import { useFieldRules } from '../../hooks/useFieldRules'
import { useTheme } from '../../hooks/useTheme'
import { useAdapters } from '../../services/contexts'
import { IsInSheetContext } from '../common/Sheet'
import Field, { getInputBoxStyle } from './Field'

/**
 * A text field of the react-hook-form `control`. `validate(text)` returns an error message or undefined.
 * `accessory` is a button inside the box. Other props go to TextInput.
 */
export default function TextField({
  control,
  name,
  label,
  hint,
  isRequired,
  maxLength,
  validate,
  accessory,
  style,
  ...props
}) {
  const { colors, isDark } = useTheme()
  const { SheetTextInput } = useAdapters()
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput
  const [isFocused, setIsFocused] = useState(false)
  const textColor = props.editable === false ? colors.textMuted : colors.text
  const defaultMaxLength = props.multiline ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH
  const rules = useFieldRules({ isRequired, maxLength: maxLength ?? defaultMaxLength, validate })
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules })

  return (
    <Field label={label} hint={hint} error={error?.message} style={style}>
      <View style={getInputBoxStyle(colors, { hasError: Boolean(error), isFocused })}>
        <Input
          ref={ref}
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          style={[styles.input, props.multiline && styles.multiline, { color: textColor }]}
          {...props}
        />
        {accessory && (
          <View style={[styles.accessory, props.multiline && styles.bottomAccessory]}>{accessory}</View>
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 108, maxHeight: 240, lineHeight: 23, textAlignVertical: 'top' },
  accessory: { marginRight: 2 },
  bottomAccessory: { alignSelf: 'flex-end', margin: spacing.small, marginLeft: 0 },
})
