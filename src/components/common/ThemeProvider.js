import { StatusBar } from 'expo-status-bar'
import { useColorScheme } from 'react-native'
import { ThemeContext, darkTheme, lightTheme } from '../../hooks/useTheme'
import { usePreference } from '../../queries/session'

export default function ThemeProvider({ children }) {
  const [appearance] = usePreference('appearance')
  const systemScheme = useColorScheme()
  const isLight = (appearance === 'system' ? systemScheme : appearance) === 'light'

  return (
    <ThemeContext value={isLight ? lightTheme : darkTheme}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      {children}
    </ThemeContext>
  )
}
