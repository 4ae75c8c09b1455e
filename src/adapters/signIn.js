import { isRunningInExpoGo } from 'expo'
import * as Apple from 'expo-apple-authentication'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { Passkey } from 'react-native-passkey'
import { radius } from '../constants/spacing'

const ERROR_CODE_BY_PASSKEY_ERROR = {
  NoCredentials: 'passkey_missing',
  CredentialAlreadyExists: 'passkey_in_use',
  NoCreateOption: 'method_unavailable',
  TimedOut: 'challenge_invalid',
}

/** react-native-passkey rejects with a plain `{ error, message }`. */
function handlePasskeyFailure({ error, message }) {
  if (error === 'UserCancelled') return null
  throw Object.assign(new Error(message), { code: ERROR_CODE_BY_PASSKEY_ERROR[error] })
}

/** Apple's own button, which its review requires. The system supplies the label. */
function AppleButton({ isDark, style, onPress }) {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={radius.button}
      style={style}
      onPress={onPress}
    />
  )
}

// The module throws on import in Expo Go, which lacks its native part.
const loadGoogleModule = () => require('@react-native-google-signin/google-signin')

/** Google's own button, which follows its branding rules. Its SDK supplies the label. */
function GoogleButton({ style, onPress }) {
  const { GoogleSigninButton } = loadGoogleModule()
  const { Color, Size } = GoogleSigninButton
  return <GoogleSigninButton color={Color.Light} size={Size.Wide} style={style} onPress={onPress} />
}

/** Each `get…` and `create…` function resolves with null when the user cancels. */
export const signIn = {
  platform: Platform.OS,
  AppleButton,
  GoogleButton,

  /** Resolves with whether this phone and this build support each method. */
  async getSupport() {
    const { hasGoogleUrlScheme, hasAssociatedDomain } = Constants.expoConfig.extra
    const isAndroid = Platform.OS === 'android'
    const hasNativeModules = !isRunningInExpoGo()
    return {
      apple: await Apple.isAvailableAsync(),
      google: hasNativeModules && (isAndroid || hasGoogleUrlScheme),
      passkey: hasNativeModules && (isAndroid || hasAssociatedDomain) && Passkey.isSupported(),
    }
  },

  async getAppleCredential(nonce) {
    const { FULL_NAME, EMAIL } = Apple.AppleAuthenticationScope
    try {
      const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
        nonce,
        requestedScopes: [FULL_NAME, EMAIL],
      })
      const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ')
      return { identityToken, authorizationCode, name }
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') return null
      throw error
    }
  },

  async getGoogleCredential({ webClientId, iosClientId }) {
    const { GoogleSignin } = loadGoogleModule()
    GoogleSignin.configure({ webClientId, iosClientId: iosClientId || undefined })
    await GoogleSignin.hasPlayServices()
    const { type, data } = await GoogleSignin.signIn()
    if (type === 'cancelled') return null
    // Otherwise Android would pick this account again for the phone's next user, without asking.
    await GoogleSignin.signOut()
    return { identityToken: data.idToken }
  },

  createPasskey: (options) => Passkey.create(options).catch(handlePasskeyFailure),
  getPasskey: (options) => Passkey.get(options).catch(handlePasskeyFailure),
}
