import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { createContext, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, spacing } from '../../constants/spacing'
import { useBackButton } from '../../hooks/useBackButton'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'

const MAX_WIDTH = 560

/** Tells a text field to use the input that moves the sheet above the keyboard. */
export const IsInSheetContext = createContext(false)

function Backdrop(props) {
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

/**
 * A bottom sheet, open while it is mounted. `onClose` must unmount it.
 * Its children render at the root, so call navigation hooks in the component that renders the sheet.
 */
export default function Sheet({ title, message, onClose, children }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const modalRef = useRef(null)
  const isMountedRef = useRef(false)
  useBackButton(onClose)

  useEffect(() => {
    isMountedRef.current = true
    Keyboard.dismiss()
    modalRef.current.present()
    return () => {
      isMountedRef.current = false
    }
  }, [])

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the dismissal that follows an unmount, when another sheet may be open.
      onDismiss={() => isMountedRef.current && onClose()}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.gutter}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      backgroundStyle={{
        backgroundColor: colors.background,
        borderColor: colors.border,
        ...styles.background,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.border }}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.gutter }}
      >
        {Boolean(title) && (
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
        <IsInSheetContext value>{children}</IsInSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

const styles = StyleSheet.create({
  background: { borderWidth: StyleSheet.hairlineWidth, borderRadius: radius.panel },
  content: { gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingTop: spacing.tiny },
})
