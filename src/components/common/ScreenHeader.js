import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '../../constants/spacing'
import { useDetailPane } from '../../navigation/detailPane'
import AppText from './AppText'
import IconButton from './IconButton'

/** The header of a pushed screen: back (or close, if `isModal`), the title, then `children` as actions. */
export default function ScreenHeader({ title, subtitle, isModal, onClose, children }) {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const { isInPane, closeScreen } = useDetailPane()
  const showsClose = isModal || isInPane

  return (
    <View style={[styles.header, { paddingTop: top + spacing.small }]}>
      <IconButton
        icon={showsClose ? X : ChevronLeft}
        label={t(showsClose ? 'common.close' : 'common.back')}
        onPress={onClose ?? closeScreen}
      />
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  titles: { flex: 1 },
})
