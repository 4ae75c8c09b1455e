import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'
import { convertFromPickerDate, convertToPickerDate } from '../utils/dates'

const getPickerOptions = ({ value, minDate, maxDate, onChange }) => ({
  mode: 'date',
  value: convertToPickerDate(value),
  minimumDate: minDate ? convertToPickerDate(minDate) : undefined,
  maximumDate: maxDate ? convertToPickerDate(maxDate) : undefined,
  onValueChange: (event, date) => onChange(convertFromPickerDate(date)),
})

/** Opens once. The library's component opens again on each render, which resets the user's selection. */
function DateDialog(props) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...getPickerOptions(props), onDismiss: props.onDismiss }),
  )
  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss('date')
  }, [])
  return null
}

function InlineCalendar({ locale, theme, ...props }) {
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="inline"
      locale={locale}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      accentColor={theme.colors.accentText}
    />
  )
}

/** A dialog on Android and an inline calendar on iOS, open while it is mounted. Dates are `YYYY-MM-DD`. */
export default Platform.OS === 'android' ? DateDialog : InlineCalendar
