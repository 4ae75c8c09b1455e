import { useWindowDimensions } from 'react-native'
import { TABLET_MIN_WIDTH } from '../constants/spacing'

// A large phone on its side is as wide as a tablet, but too short for two panes.
const TABLET_MIN_HEIGHT = 500

export function useIsTablet() {
  const { width, height } = useWindowDimensions()
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT
}
