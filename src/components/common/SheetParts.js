import { BottomSheetBackdrop } from '@gorhom/bottom-sheet'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'

/** Keeps VoiceOver inside the sheet. A modal view hides only its siblings, so this must be the outermost. */
export function SheetContainer({ children }) {
  return (
    <View collapsable={false} accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  )
}

export function SheetBackdrop(props) {
  const { t } = useTranslation()
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  )
}

// The library's own background and handle are screen-reader stops, with English labels and no action.
export function SheetBackground({ style }) {
  const { colors } = useTheme()
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border }
  return <View style={[style, styles.background, colorStyle]} />
}

export function SheetHandle() {
  const { colors } = useTheme()
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.border }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { borderWidth: StyleSheet.hairlineWidth, borderRadius: radius.panel, pointerEvents: 'none' },
  handle: { alignItems: 'center', padding: 10 },
  indicator: { width: 36, height: 4, borderRadius: radius.pill },
})
