import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsTablet } from '../../hooks/useIsTablet'
import { useTheme } from '../../hooks/useTheme'
import { DetailPaneContext } from '../../navigation/detailPane'

/**
 * On a tablet, shows the list `children` beside the `DetailScreen` of the record that `openDetail` chose,
 * or beside `placeholder`. On a phone, or while the list `isEmpty`, it shows the list alone.
 * A list that opens several routes passes `screenByRouteName` instead of `DetailScreen`.
 * `initialSelection` is the `{ name, params }` that the pane opens with.
 */
export default function SplitView({
  DetailScreen,
  screenByRouteName,
  placeholder,
  initialSelection = null,
  isEmpty,
  children,
}) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const isTablet = useIsTablet()
  const [selection, setSelection] = useState(initialSelection)
  const listContext = useMemo(() => ({ selection, setSelection, isInPane: false }), [selection])
  if (!isTablet || (isEmpty && !selection)) return children

  const SelectedScreen = DetailScreen ?? screenByRouteName[selection?.name]
  return (
    <View style={styles.row}>
      <View style={[styles.list, { borderRightColor: colors.border }]}>
        <DetailPaneContext value={listContext}>{children}</DetailPaneContext>
      </View>
      <View style={styles.detail}>
        <DetailPaneContext value={{ ...listContext, isInPane: true }}>
          <SafeAreaInsetsContext value={{ ...insets, top: 0, left: 0 }}>
            {selection ? <SelectedScreen key={selection.params.id} route={selection} /> : placeholder}
          </SafeAreaInsetsContext>
        </DetailPaneContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  list: { width: '45%', maxWidth: 420, borderRightWidth: StyleSheet.hairlineWidth },
  detail: { flex: 1 },
})
