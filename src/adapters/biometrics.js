import * as LocalAuthentication from 'expo-local-authentication'

export const biometrics = {
  hasScreenLock: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

  /** Resolves with whether the user passed biometrics or, failing that, entered the phone's passcode. */
  async authenticate(promptMessage, cancelLabel) {
    const options = { promptMessage, cancelLabel, disableDeviceFallback: false, requireConfirmation: false }
    return (await LocalAuthentication.authenticateAsync(options)).success
  },
}
