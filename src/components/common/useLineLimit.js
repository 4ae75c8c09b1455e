import { useWindowDimensions } from 'react-native'

/** Returns `lineCount` scaled by the text size, so that larger text shows the same words. */
export const useLineLimit = (lineCount) =>
  Math.round(lineCount * Math.max(1, useWindowDimensions().fontScale))
