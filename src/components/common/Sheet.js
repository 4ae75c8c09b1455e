import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { createContext, useContext, useEffect, useId, useRef } from 'react'
import { Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '../../constants/spacing'
import { useBackButton } from '../../hooks/useBackButton'
import AppText from './AppText'
import { SheetRegistryContext } from './SheetHost'
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './SheetParts'

const MAX_WIDTH = 560

/** Tells a text field to use the input that moves the sheet above the keyboard. */
export const IsInSheetContext = createContext(false)

/**
 * A bottom sheet, open while it is mounted. `onClose` must unmount it.
 * Its children render at the root, so call navigation hooks in the component that renders the sheet.
 */
export default function Sheet({ title, message, onClose, children }) {
  const setSheetOpen = useContext(SheetRegistryContext)
  const sheetId = useId()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const modalRef = useRef(null)
  const isMountedRef = useRef(false)
  useBackButton(onClose)

  useEffect(() => {
    const modal = modalRef.current
    isMountedRef.current = true
    Keyboard.dismiss()
    modal.present()
    return () => {
      isMountedRef.current = false
      setSheetOpen(sheetId, false)
      // Unlike the close that follows an unmount, a dismissal cannot be interrupted by a drag or the keyboard.
      modal.dismiss()
    }
  }, [setSheetOpen, sheetId])

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the dismissal that follows an unmount, when another sheet may be open.
      onDismiss={() => isMountedRef.current && onClose()}
      onChange={(index) => setSheetOpen(sheetId, isMountedRef.current && index >= 0)}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.gutter}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
    >
      <BottomSheetScrollView
        role="dialog"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.gutter }}
      >
        {/* The sheet stays on screen while it slides out, where a second tap would repeat its action. */}
        <View onStartShouldSetResponderCapture={() => !isMountedRef.current} style={styles.blocks}>
          {Boolean(title) && (
            <AppText variant="title" role="heading">
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.medium },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.tiny },
})
