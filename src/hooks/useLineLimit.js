import { useWindowDimensions } from 'react-native'

/** Returns the `numberOfLines` that shows, at the user's text size, what `lineCount` shows at the default size. */
export function useLineLimit(lineCount) {
  const { fontScale } = useWindowDimensions()
  return Math.round(lineCount * Math.max(1, fontScale))
}
