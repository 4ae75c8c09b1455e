import { Switch } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import Row from './Row'

export default function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme()
  const toggle = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ true: colors.accent, false: colors.border }}
      thumbColor={colors.paper}
      activeThumbColor={colors.paper}
    />
  )
  return <Row trailing={toggle} {...rowProps} />
}
