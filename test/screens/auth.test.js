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

function createSignedOutPhone(methods) {
  const phone = createPhone({ me: null })
  phone.api.handle('GET /auth/providers', () => ({
    ios: methods,
    android: [],
    googleWebClientId: '',
    googleIosClientId: '',
  }))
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
