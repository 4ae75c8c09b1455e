import { Platform } from 'react-native'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }))
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasAssociatedDomain: true, hasFirebase: true, hasGoogleUrlScheme: true } },
}))

// As in Expo Go, the native modules of Google sign-in and passkeys are absent under Jest.
it('offers neither Google nor passkeys in Expo Go', async () => {
  const { signIn } = require('../../src/adapters/signIn')

  expect(await signIn.getSupport()).toMatchObject({ google: false, passkey: false })
})

it('offers alerts on iOS only in Expo Go', () => {
  // Expo Go has these Android modules, but jest-expo has no mocks of them.
  Object.assign(globalThis.expo.modules, {
    ExpoNotificationChannelManager: {},
    ExpoNotificationChannelGroupManager: {},
  })
  // expo-notifications warns about Expo Go on import.
  jest.spyOn(console, 'warn').mockImplementation()

  const { push } = require('../../src/adapters/push')

  expect(push.isSupported).toBe(Platform.OS === 'ios')
})
