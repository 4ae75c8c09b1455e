import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import Card from './Card'

/** A card of rows with a line between each two. */
export default function RowGroup({ children, style }) {
  const { colors } = useTheme()
  return (
    <Card isFlush style={style}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divided, { borderTopColor: colors.border }]}>
          {row}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
})
