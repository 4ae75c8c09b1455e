import { useTranslation } from 'react-i18next'
import AppText from '../../src/components/common/AppText'
import Touchable from '../../src/components/common/Touchable'
import { radius } from '../../src/constants/spacing'

// On a phone, Apple's and Google's own buttons bring their labels.
const getLabel = (language, provider) =>
  language === 'hi' ? `${provider} से जारी रखें` : `Continue with ${provider}`

function ProviderButton({ provider, isWhite, style, onPress }) {
  const { i18n } = useTranslation()
  const backgroundColor = isWhite ? 'white' : 'black'
  return (
    <Touchable
      onPress={onPress}
      style={[style, { backgroundColor, borderRadius: radius.button, justifyContent: 'center' }]}
    >
      <AppText variant="strong" isCentered style={{ fontSize: 16, color: isWhite ? 'black' : 'white' }}>
        {getLabel(i18n.language, provider)}
      </AppText>
    </Touchable>
  )
}

const serializeCredential = (request) =>
  request.then(
    (credential) => credential.toJSON(),
    (error) => (error.name === 'NotAllowedError' ? null : Promise.reject(error)),
  )

/** The development server accepts any Apple or Google token. Passkeys are the browser's real ones. */
export const signIn = {
  platform: 'ios',
  AppleButton: (props) => <ProviderButton provider="Apple" isWhite={props.isDark} {...props} />,
  GoogleButton: (props) => <ProviderButton provider="Google" isWhite {...props} />,
  getSupport: async () => ({ apple: true, google: true, passkey: 'PublicKeyCredential' in window }),
  getAppleCredential: async () => ({ identityToken: 'preview', authorizationCode: 'preview' }),
  getGoogleCredential: async () => ({ identityToken: 'preview' }),
  createPasskey: (options) =>
    serializeCredential(
      navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) }),
    ),
  getPasskey: (options) =>
    serializeCredential(
      navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) }),
    ),
}
