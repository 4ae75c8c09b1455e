export default function DatePicker({ value, minDate, maxDate, theme, onChange }) {
  return (
    <input
      type="date"
      data-testid="date-picker"
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.value && target.checkValidity() && onChange(target.value)}
      style={{ padding: 12, font: '15px system-ui', colorScheme: theme.isDark ? 'dark' : 'light' }}
    />
  )
}
