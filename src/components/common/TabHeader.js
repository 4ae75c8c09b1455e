import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '../../constants/spacing'
import SyncBanner from '../sync/SyncBanner'
import AppText from './AppText'

/** The large header of a main tab, with `children` as its round buttons. */
export default function TabHeader({ title, overline, children }) {
  const { top } = useSafeAreaInsets()
  return (
    <View style={[styles.header, { paddingTop: top + spacing.small }]}>
      <View style={styles.row}>
        <View style={styles.titles}>
          {overline && (
            <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.5}>
              {overline}
            </AppText>
          )}
          <AppText variant="display" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </View>
        {children}
      </View>
      <SyncBanner />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingBottom: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
})
