import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../../hooks/useTheme'

/** A screen's background. The header and footer keep clear of the top and bottom insets themselves. */
export default function Screen({ style, children }) {
  const { colors } = useTheme()
  const { left, right } = useSafeAreaInsets()
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingLeft: left, paddingRight: right },
        style,
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
