import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { StyleSheet, View } from 'react-native'
import FeedbackProvider from '../components/common/FeedbackProvider'
import { useTheme } from '../hooks/useTheme'
import { useAdapters } from '../services/contexts'

const Stack = createNativeStackNavigator()

/** A stack of `routes` that opens on the first. `sideMenu` renders beside it, and `children` over it. */
export default function StackContainer({ routes, linking, navigationRef, sideMenu, children }) {
  const { colors, isDark } = useTheme()
  const { device } = useAdapters()
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={() => device.hideSplashScreen()}
    >
      <FeedbackProvider>
        <View style={styles.row}>
          {sideMenu}
          <View style={styles.stack}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {routes.map(({ name, component, options }) => (
                <Stack.Screen key={name} name={name} component={component} options={options} />
              ))}
            </Stack.Navigator>
          </View>
        </View>
        {children}
      </FeedbackProvider>
    </NavigationContainer>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
})
