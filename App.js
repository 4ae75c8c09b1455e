import { useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import ErrorBoundary from './src/components/common/ErrorBoundary'
import ThemeProvider from './src/components/common/ThemeProvider'
import RootNavigator from './src/navigation/RootNavigator'
import { createAppServices } from './src/services/appServices'
import { AppServicesContext } from './src/services/contexts'

export default function App({ adapters }) {
  const [services] = useState(() => createAppServices(adapters))
  useEffect(() => services.start(), [services])

  return (
    <AppServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppServicesContext>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})
