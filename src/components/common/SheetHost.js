import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { createContext, useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** Holds `setSheetOpen(sheetId, isOpen)`. */
export const SheetRegistryContext = createContext(null)

/** Draws sheets over `children`, and hides `children` from TalkBack meanwhile: Android has no modal views. */
export default function SheetHost({ children }) {
  const [openSheetIds, setOpenSheetIds] = useState([])
  const setSheetOpen = useCallback((sheetId, isOpen) => {
    setOpenSheetIds((ids) => (isOpen ? [...ids, sheetId] : ids.filter((id) => id !== sheetId)))
  }, [])

  return (
    <SheetRegistryContext value={setSheetOpen}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openSheetIds.length > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetRegistryContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
