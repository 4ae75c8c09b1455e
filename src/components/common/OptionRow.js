import Check from 'lucide-react-native/icons/check'
import { useTheme } from '../../hooks/useTheme'
import Row from './Row'

/** One option of a single choice, with a check mark if `isSelected`. Other props go to Row. */
export default function OptionRow({ isSelected, ...rowProps }) {
  const { colors } = useTheme()
  const checkMark = isSelected ? <Check size={20} color={colors.accentText} /> : null
  return <Row role="radio" aria-checked={isSelected} trailing={checkMark} {...rowProps} />
}
