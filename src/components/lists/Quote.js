import { StyleSheet, View } from 'react-native'
import { useLineLimit } from '../../hooks/useLineLimit'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'

/** The start of an answer or a client's comment on a list's card. */
export default function Quote({ text, tone }) {
  const { colors } = useTheme()
  const lineLimit = useLineLimit(2)
  if (!text) return null
  return (
    <View style={[styles.quote, { borderLeftColor: colors[tone] }]}>
      <AppText variant="secondary" numberOfLines={lineLimit}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  quote: { marginTop: 2, paddingLeft: 10, borderLeftWidth: 2 },
})
