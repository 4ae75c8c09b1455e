import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useIsTablet } from '../../hooks/useIsTablet'
import { useDetailPane } from '../../navigation/detailPane'

/** Stacks `children` on a phone or in a detail pane. Otherwise it alternates them between two columns. */
export default function Columns({ children }) {
  const isTablet = useIsTablet()
  const { isInPane } = useDetailPane()
  if (!isTablet || isInPane) return children

  const blocks = Children.toArray(children)
  return (
    <View style={styles.row}>
      {[0, 1].map((columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {blocks.filter((_, index) => index % 2 === columnIndex)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gutter },
  column: { flex: 1, gap: spacing.medium },
})
