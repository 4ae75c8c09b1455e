import { StyleSheet, View } from 'react-native'
import { getTint } from '../../constants/colors'
import { radius } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'

/** A tinted square with an icon, for a row that has no thumbnail. */
export default function IconTile({ icon: Icon, tone = 'textMuted', size = 48 }) {
  const { colors } = useTheme()
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: getTint(colors[tone]) }]}>
      <Icon size={size * 0.44} color={colors[tone]} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.thumbnail },
})
