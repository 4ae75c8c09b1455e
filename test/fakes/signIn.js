import { Pressable } from 'react-native'

const mockResolved = (value) => jest.fn().mockResolvedValue(value)

export const createFakeSignIn = () => ({
  platform: 'ios',
  AppleButton: ({ onPress }) => (
    <Pressable role="button" aria-label="Continue with Apple" onPress={onPress} />
  ),
  GoogleButton: ({ onPress }) => (
    <Pressable role="button" aria-label="Continue with Google" onPress={onPress} />
  ),
  getSupport: mockResolved({ apple: true, google: true, passkey: true }),
  getAppleCredential: mockResolved({ identityToken: 'apple-token', authorizationCode: 'apple-code' }),
  getGoogleCredential: mockResolved({ identityToken: 'google-token' }),
  createPasskey: mockResolved({ id: 'passkey' }),
  getPasskey: mockResolved({ id: 'passkey' }),
})
