import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { READABLE_WIDTH, spacing } from '../../constants/spacing'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'

/** A screen's scrolling column. It keeps to a readable width on a tablet, unless `isFullWidth`. */
export default function ScrollContent({ onRefresh, isFullWidth, style, ...props }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <ScrollView
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        !isFullWidth && styles.readable,
        { paddingBottom: bottom + spacing.large },
        style,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
})
