import { useQuery } from '@tanstack/react-query'
import { useAppServices } from '../services/contexts'
import { useIsOnline } from './session'

/**
 * Returns `methods`, those that both the server and this phone support besides the password, and
 * `getCredential(method)`, which resolves with that method's request fields, or null if the user cancels.
 */
export function useProviders() {
  const { adapters, publicApi } = useAppServices()
  const { signIn } = adapters
  const { data: providers } = useQuery({
    queryKey: ['providers'],
    enabled: useIsOnline(),
    async queryFn() {
      const [body, support] = await Promise.all([publicApi.get('/auth/providers'), signIn.getSupport()])
      return { ...body, methods: body[signIn.platform].filter((method) => support[method]) }
    },
  })

  const credentialGetters = {
    apple: async () => signIn.getAppleCredential((await publicApi.post('/auth/nonce')).nonce),
    google: () =>
      signIn.getGoogleCredential({
        webClientId: providers.googleWebClientId,
        iosClientId: providers.googleIosClientId,
      }),
    async passkey() {
      const credential = await signIn.getPasskey(await publicApi.post('/auth/passkey-options'))
      return credential && { credential }
    },
  }

  return { methods: providers?.methods ?? [], getCredential: (method) => credentialGetters[method]() }
}

/** Returns the requests of someone who is signed out. All but `sendResetCode` sign in. */
export function useAuthActions() {
  const { adapters, publicApi, session, i18n } = useAppServices()

  async function startSession(path, values) {
    const { token } = await publicApi.post(path, {
      body: { ...values, deviceName: adapters.device.getName() },
    })
    await session.signIn(token)
  }

  return {
    signUp: (values) => startSession('/auth/accounts', values),
    signIn: (method, values) => startSession('/auth/session', { method, ...values }),
    resetPassword: (values) => startSession('/auth/reset-password', values),
    sendResetCode: (email) =>
      publicApi.post('/auth/reset-code', { body: { email, language: i18n.language } }),
  }
}

/** Returns the requests of an account that has no studio yet. */
export function useOnboardingActions() {
  const { adapters, session, preferences } = useAppServices()

  /** `already_in_studio` means that an earlier attempt, or another device, has succeeded. */
  function requestMembership(path, body) {
    const { api } = session.store.getState()
    return api
      .post(path, { body })
      .catch((error) => (error.code === 'already_in_studio' ? api.get('/me') : Promise.reject(error)))
  }

  async function createStudio(values) {
    const { timeZone, countryCode } = adapters.device.getLocale()
    const me = await requestMembership('/studio', { ...values, timeZone, countryCode })
    preferences.setState({ isTourPending: true })
    await session.updateMe(me)
  }

  return {
    createStudio,
    joinStudio: async (values) => session.updateMe(await requestMembership('/studio/join', values)),
  }
}
