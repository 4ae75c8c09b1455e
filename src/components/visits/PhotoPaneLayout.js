import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import Screen from '../common/Screen'
import ScrollContent from '../common/ScrollContent'
import PhotoGallery from '../photos/PhotoGallery'

/** A tablet's two panes: the detail screen `children`, and beside it `photos`, which scroll on their own. */
export default function PhotoPaneLayout({ photos, children }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <Screen style={styles.row}>
      <View style={[styles.details, { borderRightColor: colors.border }]}>
        <SafeAreaInsetsContext value={{ ...insets, left: 0, right: 0 }}>{children}</SafeAreaInsetsContext>
      </View>
      <View style={[styles.photos, { paddingTop: insets.top }]}>
        <ScrollContent isFullWidth style={styles.gallery}>
          <PhotoGallery photos={photos} />
        </ScrollContent>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  details: { width: '50%', maxWidth: 420, borderRightWidth: StyleSheet.hairlineWidth },
  photos: { flex: 1 },
  gallery: { paddingTop: spacing.gutter },
})
