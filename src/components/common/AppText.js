import { Text } from 'react-native'
import { typography } from '../../constants/typography'
import { useTheme } from '../../hooks/useTheme'

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
export default function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  const { colors } = useTheme()
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  )
}
