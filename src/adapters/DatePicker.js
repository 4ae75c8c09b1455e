import DateTimePicker from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'
import { convertFromPickerDate, convertToPickerDate } from '../utils/dates'

/** A dialog on Android and an inline calendar on iOS, open while it is mounted. Dates are `YYYY-MM-DD`. */
export default function DatePicker({ value, minDate, maxDate, locale, theme, onChange, onDismiss }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={convertToPickerDate(value)}
      minimumDate={minDate ? convertToPickerDate(minDate) : undefined}
      maximumDate={maxDate ? convertToPickerDate(maxDate) : undefined}
      locale={locale}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      accentColor={theme.colors.accentText}
      onValueChange={(event, date) => onChange(convertFromPickerDate(date))}
      onDismiss={onDismiss}
    />
  )
}
