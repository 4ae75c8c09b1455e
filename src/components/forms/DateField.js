import Calendar from 'lucide-react-native/icons/calendar'
import X from 'lucide-react-native/icons/x'
import { useImperativeHandle, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import { useAdapters } from '../../services/contexts'
import AppText from '../common/AppText'
import IconButton from '../common/IconButton'
import Touchable from '../common/Touchable'
import Field, { getInputBoxStyle } from './Field'

// The iOS calendar also reports a change of month or year, and reports no tap on the date that it shows.
const IS_PICKER_INLINE = Platform.OS === 'ios'

/** A calendar date, or null. `validate(date)` returns an error message or undefined. */
export default function DateField({
  control,
  name,
  label,
  hint,
  isRequired,
  validate,
  minDate,
  maxDate,
  disabled,
}) {
  const { t } = useTranslation()
  const theme = useTheme()
  const { locale, formatDate, getToday } = useFormat()
  const { DatePicker } = useAdapters()
  const [isOpen, setIsOpen] = useState(false)
  const rules = {
    required: isRequired && t('errors.required'),
    validate: (date) => (date ? validate?.(date) : true),
  }
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules })
  // The form focuses its first invalid field, whose error the keyboard could be covering.
  useImperativeHandle(ref, () => ({ focus: () => Keyboard.dismiss() }))
  const pickerDate = value || minDate || getToday()

  function describeValue() {
    if (!value) return t('common.chooseDate')
    return value === getToday()
      ? `${t('common.today')}, ${formatDate(value)}`
      : formatDate(value, { weekday: 'short' })
  }

  function togglePicker() {
    Keyboard.dismiss()
    if (IS_PICKER_INLINE && !isOpen && !value) onChange(pickerDate)
    setIsOpen(!isOpen)
  }

  function chooseDate(date) {
    if (!IS_PICKER_INLINE) setIsOpen(false)
    onChange(date)
  }

  function clearDate() {
    setIsOpen(false)
    onChange(null)
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View style={getInputBoxStyle(theme.colors, { hasError: Boolean(error), isFocused: isOpen })}>
        <Touchable
          label={`${label}: ${describeValue()}`}
          aria-expanded={isOpen}
          disabled={disabled}
          onPress={togglePicker}
          style={styles.value}
        >
          <Calendar size={18} color={theme.colors.text} />
          <AppText color={value ? 'text' : 'textMuted'} style={styles.text}>
            {describeValue()}
          </AppText>
        </Touchable>
        {Boolean(value) && !isRequired && (
          <IconButton icon={X} label={`${t('common.clear')}: ${label}`} onPress={clearDate} />
        )}
      </View>
      {isOpen && (
        <DatePicker
          value={pickerDate}
          minDate={minDate}
          maxDate={maxDate}
          locale={locale}
          theme={theme}
          onChange={chooseDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1 },
})
