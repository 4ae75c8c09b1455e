import * as LocalAuthentication from 'expo-local-authentication'
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import { Platform } from 'react-native'

export const biometrics = {
  hasScreenLock: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

  /** Resolves with whether the user passed biometrics or, failing that, entered the phone's passcode. */
  async authenticate(promptMessage, cancelLabel) {
    const options = { promptMessage, cancelLabel, disableDeviceFallback: false, requireConfirmation: false }
    return (await LocalAuthentication.authenticateAsync(options)).success
  },

  /** Android takes the app switcher's preview before a cover can be drawn. This also blocks screenshots. */
  async setWindowSecure(isSecure) {
    if (Platform.OS !== 'android') return
    // The module skips a repeated `prevent`, although a recreated activity has a new, unprotected window.
    await allowScreenCaptureAsync()
    if (isSecure) await preventScreenCaptureAsync()
  },
}
