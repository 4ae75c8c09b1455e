import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'

/** The start of an answer or a client's comment on a list's card. */
export default function Quote({ text, tone }) {
  const { colors } = useTheme()
  if (!text) return null
  return (
    <View style={[styles.quote, { borderLeftColor: colors[tone] }]}>
      <AppText variant="secondary" numberOfLines={2}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  quote: { marginTop: 2, paddingLeft: 10, borderLeftWidth: 2 },
})
