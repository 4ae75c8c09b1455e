import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRefusal } from '../fakes/api'
import { buildRecord } from '../fakes/openapi'
import { buildMe, createPhone, renderApp, restartApp } from '../renderApp'

const findOverview = () => screen.findByRole('heading', { name: 'Overview' })
const listKeys = ({ adapters }, pattern) =>
  [...adapters.storage.rows.keys()].filter((key) => pattern.test(key))

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

/** Returns a phone whose outbox holds a new project that the server does not accept yet. */
async function createPhoneWithUnsentWork() {
  const phone = createPhone()
  phone.api.handle('POST /projects', () => buildRefusal(503, 'unavailable'))
  await renderApp(phone, ROUTES.projectForm)
  fireEvent.changeText(await screen.findByLabelText('Project name'), 'Hillside House')
  await pressButton('Save project')
  await waitFor(() => expect(listKeys(phone, /^outbox:/)).toHaveLength(1))
  return phone
}

const buildProviders = (methods) => ({
  ios: methods,
  android: [],
  googleWebClientId: '',
  googleIosClientId: '',
})

function createSignedOutPhone(methods) {
  const phone = createPhone({ me: null })
  phone.api.handle('GET /auth/providers', () => buildProviders(methods))
  return phone
}

it('offers only the providers that both the server and the phone support', async () => {
  const phone = createSignedOutPhone(['password', 'apple', 'google'])
  phone.adapters.signIn.getSupport.mockResolvedValue({ apple: false, google: true, passkey: true })
  await renderApp(phone)

  await pressButton('I already have an account')

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Apple|passkey/ })).toBeNull()
})

it('signs in on Retry after the provider was unreachable', async () => {
  const phone = createSignedOutPhone(['apple'])
  const responses = [buildRefusal(503, 'provider_unreachable'), { token: 'new-token' }]
  const me = buildMe()
  phone.api.handle('POST /auth/session', () => responses.shift())
  phone.api.handle('GET /me', () => me)
  await renderApp(phone)
  await pressButton('Continue with Apple')
  await screen.findByText(/Apple or Google could not be reached/)

  await pressButton('Retry')

  expect(await findOverview()).toBeOnTheScreen()
})

it('signs in with the return key of the password field', async () => {
  const phone = createSignedOutPhone(['password'])
  const me = buildMe()
  phone.api.handle('GET /me', () => me)
  phone.api.handle('POST /auth/session', () => ({ token: 'new-token' }))
  await renderApp(phone)
  await pressButton('I already have an account')
  fireEvent.changeText(await screen.findByLabelText('Email'), 'meera@example.com')
  fireEvent.changeText(screen.getByLabelText('Password'), 'teak-and-granite')

  fireEvent(screen.getByLabelText('Password'), 'submitEditing')

  expect(await findOverview()).toBeOnTheScreen()
})

it('continues when an earlier attempt has already created the studio', async () => {
  const owner = buildMe()
  const phone = createPhone({ me: buildRecord('Me', { user: owner.user, role: null }) })
  phone.api.handle('POST /studio', () => buildRefusal(409, 'already_in_studio'))
  phone.api.handle('GET /me', () => owner)
  await renderApp(phone)
  fireEvent.changeText(screen.getByLabelText('Studio name'), 'Northlight Design')

  await pressButton('Create studio')
  await pressButton('Skip')

  expect(await findOverview()).toBeOnTheScreen()
})

it('explains a 401 and keeps unsent work', async () => {
  const phone = await createPhoneWithUnsentWork()
  phone.api.handle('GET /me', () => buildRefusal(401, 'authentication_failed'))

  await restartApp(phone)

  expect(await screen.findByText(/You were signed out.*Unsent work is kept/)).toBeOnTheScreen()
  expect(listKeys(phone, /^outbox:/)).toHaveLength(1)
})

it('stays signed in when the server is unreachable', async () => {
  const phone = createPhone()
  phone.api.isOnline = false

  await renderApp(phone, ROUTES.account)

  expect(await screen.findByText(/Changes to your account need a connection/)).toBeOnTheScreen()
  expect(phone.adapters.secrets.rows.get('session.token')).toBe('test-token')
})

describe('at launch', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.spyOn(console, 'error').mockImplementation(() => {})
  })
  afterEach(() => [console.warn, console.error].forEach((spy) => spy.mockRestore()))

  it('offers sign-in when the token cannot be decrypted', async () => {
    const phone = createPhone()
    jest.spyOn(phone.adapters.secrets, 'getItem').mockRejectedValue(new Error('DecryptException'))

    await renderApp(phone)

    expect(await screen.findByRole('button', { name: 'I already have an account' })).toBeOnTheScreen()
  })

  it('keeps the tokens that await revocation when they cannot be decrypted', async () => {
    const phone = createPhone()
    phone.adapters.secrets.rows.set('session.endedTokens', '["ended-token"]')
    jest.spyOn(phone.adapters.secrets, 'getItem').mockRejectedValue(new Error('DecryptException'))

    await renderApp(phone)

    expect(phone.adapters.secrets.rows.get('session.endedTokens')).toBe('["ended-token"]')
  })

  it('offers sign-in when the stored account is invalid JSON', async () => {
    const phone = createPhone()
    phone.adapters.storage.rows.set('session.me', '{"user":')

    await renderApp(phone)

    expect(await screen.findByRole('button', { name: 'I already have an account' })).toBeOnTheScreen()
  })

  it.each([
    ['session', 'getItem'],
    ['outbox', 'getAllKeys'],
  ])('opens on Retry after the %s could not be read', async (_, methodName) => {
    const phone = createPhone()
    const read = jest.spyOn(phone.adapters.storage, methodName).mockRejectedValue(new Error('SQLITE_BUSY'))
    await renderApp(phone)
    await screen.findByText('Your work is safe on this phone.')
    read.mockRestore()

    await pressButton('Retry')

    expect(await findOverview()).toBeOnTheScreen()
  })
})

it('warns about unsent work before signing out', async () => {
  await restartApp(await createPhoneWithUnsentWork(), ROUTES.account)

  await pressButton('Sign out')

  expect(await screen.findByText(/1 change has not been sent/)).toBeOnTheScreen()
})

it('clears alerts on an offline sign-out', async () => {
  const phone = createPhone()
  phone.api.isOnline = false
  await renderApp(phone, ROUTES.account)
  await pressButton('Sign out')
  await screen.findByText('Sign out of Plinth?')

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1))

  await screen.findByText('Sign up with email')
  expect(phone.adapters.push.clearAlerts).toHaveBeenCalledTimes(1)
})

it('removes the outbox and drafts of a deleted account', async () => {
  const phone = await createPhoneWithUnsentWork()
  await restartApp(phone, ROUTES.account)
  await pressButton('Delete account')
  fireEvent.changeText(await screen.findByLabelText(/studio’s name/), 'Northlight Design')

  await pressButton('Delete for good')

  await screen.findByText('I already have an account')
  await waitFor(() => expect(listKeys(phone, /^(outbox|drafts):/)).toEqual([]))
})

describe('account', () => {
  const identity = buildRecord('Identity', { provider: 'google', email: 'meera@example.com' })
  const passkey = buildRecord('Passkey', { name: 'Pixel 9' })
  const buildMethods = (values) => ({ hasPassword: true, identities: [], passkeys: [], ...values })
  const isButtonShown = (name) => screen.queryByRole('button', { name }) !== null

  async function openAccount(methods, sessions = []) {
    const phone = createPhone()
    phone.api.handle('GET /auth/providers', () => buildProviders(['google']))
    phone.api.handle('GET /account/sign-in-methods', () => buildMethods(methods))
    phone.api.handle('GET /account/sessions', () => ({ results: sessions, next: null }))
    await renderApp(phone, ROUTES.account)
    return phone
  }

  async function confirmAction(question, name) {
    await screen.findByText(question)
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1))
  }

  it("links a provider with the phone's token", async () => {
    const { api } = await openAccount()
    api.handle('POST /account/identities', () => buildMethods({ identities: [identity] }))

    await pressButton('Link: Google')

    await waitFor(() => expect(isButtonShown('Unlink: Google')).toBe(true))
    expect(api.listRequests('POST /account/identities')[0].body.identityToken).toBe('google-token')
  })

  it('explains why the only way to sign in cannot be unlinked', async () => {
    const { api } = await openAccount({ hasPassword: false, identities: [identity] })
    api.handle('DELETE /account/identities/{id}', () => buildRefusal(409, 'last_sign_in_method'))

    await pressButton('Unlink: Google')
    await confirmAction('Unlink Google?', 'Unlink')

    expect(await screen.findByText(/This is your only way to sign in/)).toBeOnTheScreen()
  })

  it('removes a passkey', async () => {
    const { api } = await openAccount({ passkeys: [passkey] })
    api.handle('DELETE /account/passkeys/{id}', () => buildMethods())

    await pressButton('Remove: Pixel 9')
    await confirmAction('Remove this passkey?', 'Remove')

    await waitFor(() => expect(isButtonShown('Remove: Pixel 9')).toBe(false))
  })

  it('shows a wrong current password in the sheet', async () => {
    const { api } = await openAccount()
    const fieldErrors = { currentPassword: ['password_incorrect'] }
    api.handle('POST /account/password', () => buildRefusal(400, 'password_incorrect', fieldErrors))
    await pressButton('Change password')
    fireEvent.changeText(await screen.findByLabelText('Current password'), 'wrong')
    fireEvent.changeText(screen.getByLabelText('New password'), 'lime-and-sandstone')

    await pressButton('Save password')

    expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen()
  })

  it('signs another device out', async () => {
    const session = buildRecord('Session', { deviceName: 'iPad Air', isCurrent: false })
    const { api } = await openAccount({}, [session])
    api.handle('DELETE /account/sessions/{id}', () => new Response(null, { status: 204 }))

    await pressButton('Sign out: iPad Air')
    await confirmAction('Sign out iPad Air?', 'Sign out')

    const listPaths = () => api.listRequests('DELETE /account/sessions/{id}').map(({ pathname }) => pathname)
    await waitFor(() => expect(listPaths()).toEqual([`/account/sessions/${session.id}`]))
  })
})
