import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'

export const PIN_SIZE = 30

/** A numbered pin. Its square bottom left corner is the anchor point, as on the client page. */
export default function Pin({ number, isSelected }) {
  const { colors } = useTheme()
  const backgroundColor = isSelected ? colors.onAccent : colors.accent
  return (
    <View style={[styles.pin, { backgroundColor, borderColor: isSelected ? colors.accent : colors.paper }]}>
      <AppText
        variant="secondary"
        color={isSelected ? 'paper' : 'onAccent'}
        maxFontSizeMultiplier={1}
        style={styles.number}
      >
        {number}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: PIN_SIZE / 2,
    borderBottomLeftRadius: 0,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
  },
  number: { fontWeight: '800' },
})
