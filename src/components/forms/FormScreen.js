import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { READABLE_WIDTH, spacing } from '../../constants/spacing'
import Footer from '../common/Footer'
import Screen from '../common/Screen'

/** A form whose `footer`, with the primary action, and focused field stay above the keyboard. */
export default function FormScreen({ header, footer, children }) {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.gutter}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</Footer>
      </KeyboardStickyView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    gap: 20,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
    paddingBottom: spacing.large,
  },
})
