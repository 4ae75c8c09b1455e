import { useWindowDimensions } from 'react-native'

// From this font scale, a badge or a button beside a text would leave it one word per line.
const MIN_LARGE_FONT_SCALE = 1.5

export const useIsLargeText = () => useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE
