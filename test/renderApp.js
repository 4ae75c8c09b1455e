import { act, render, screen, waitFor } from '@testing-library/react-native'
import { randomUUID } from 'node:crypto'
import { Dimensions, Linking } from 'react-native'
import App from '../App'
import { createFakeAdapters } from './fakes/adapters'
import { createFakeApi } from './fakes/api'
import { buildRecord } from './fakes/openapi'

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 }
const TABLET_SIZE = { width: 1180, height: 820, scale: 2, fontScale: 1 }
const ALL_FEATURES = ['fees', 'client_link', 'branding', 'teammates', 'voice_notes']

/** Returns the body of `GET /me` for an owner on the Firm plan, with `values` over it. */
export function buildMe(values) {
  const studio = {
    name: 'Northlight Design',
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
    countryCode: 'IN',
    plan: 'firm',
  }
  return buildRecord('Me', {
    user: buildRecord('User', { name: 'Meera Joshi' }),
    memberId: randomUUID(),
    role: 'owner',
    studio: buildRecord('Studio', studio),
    plan: buildRecord('Plan', { name: 'firm', teammateLimit: 25, features: ALL_FEATURES }),
    ...values,
  })
}

/** Returns `{ api, adapters, me }`: a server that holds `records`, and a phone on which `me` is signed in, or nobody if null. */
export function createPhone({ me = buildMe(), records } = {}) {
  const api = createFakeApi(records)
  const adapters = createFakeAdapters(api)
  if (me) {
    api.handle('GET /me', () => me)
    adapters.secrets.rows.set('session.token', 'test-token')
    adapters.storage.rows.set('session.me', JSON.stringify(me))
  }
  return { api, adapters, me }
}

/** Starts the whole app on `phone`, at the route `routeName` if given. */
export async function renderApp({ adapters }, routeName, params) {
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE })
  Linking.getInitialURL.mockResolvedValue(
    routeName ? `plinth://${routeName}?${new URLSearchParams(params)}` : null,
  )
  adapters.device.hideSplashScreen.mockClear()
  render(<App adapters={adapters} />)
  await waitFor(() => expect(adapters.device.hideSplashScreen).toHaveBeenCalled())
}

export const resizeToTablet = () => act(() => Dimensions.set({ window: TABLET_SIZE }))

/** Lets no draft change reach `phone`'s storage after its next outbox write, as if the process died then. */
export function dropDraftWritesAfterSave({ adapters: { storage } }) {
  const { setItem } = storage
  const isSaved = () => [...storage.rows.keys()].some((key) => key.startsWith('outbox:'))
  storage.setItem = async (key, value) =>
    key.startsWith('drafts:') && isSaved() ? undefined : setItem(key, value)
}

/** Ends the app's process and starts it again. Only what `phone` has stored survives. */
export function restartApp(phone, routeName, params) {
  screen.unmount()
  return renderApp(phone, routeName, params)
}
