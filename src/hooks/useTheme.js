import { createContext, useContext } from 'react'
import { darkColors, lightColors } from '../constants/colors'

export const darkTheme = { isDark: true, colors: darkColors }
export const lightTheme = { isDark: false, colors: lightColors }

export const ThemeContext = createContext(darkTheme)

/** Returns `{ isDark, colors }`. */
export const useTheme = () => useContext(ThemeContext)
