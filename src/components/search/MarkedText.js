import { StyleSheet, Text } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { splitAtMatches } from '../../utils/searchText'

/** `text` with the words that match `searchText` marked. It inherits its style, so it goes inside an AppText. */
export default function MarkedText({ text, searchText }) {
  const { colors } = useTheme()
  return splitAtMatches(text, searchText).map((part, index) =>
    part.isMatch ? (
      <Text key={index} style={[styles.match, { color: colors.accentText }]}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  )
}

const styles = StyleSheet.create({
  match: { fontWeight: '800' },
})
