import { waitFor } from '@testing-library/react-native'
import { createConnection } from '../../src/services/connection'
import { createSession } from '../../src/services/session'
import { createFakeAdapters } from '../fakes/adapters'
import { createFakeApi } from '../fakes/api'

let api
let adapters

beforeEach(() => {
  api = createFakeApi()
  adapters = createFakeAdapters(api)
})

async function startSession() {
  const session = createSession({ adapters, connection: createConnection(adapters) })
  await session.restore()
  return session
}

async function signOutOffline() {
  const session = await startSession()
  await session.signIn('first-token')
  api.isOnline = false
  await session.signOut()
  await session.revokeEndedSessions()
}

it('keeps the token in the secure store only', async () => {
  await (await startSession()).signIn('first-token')

  expect([...adapters.secrets.rows.values()]).toContain('first-token')
  expect([...adapters.storage.rows.values()].join()).not.toContain('first-token')
})

it('revokes an offline sign-out at the next start with a connection', async () => {
  await signOutOffline()

  api.isOnline = true
  await startSession()

  await waitFor(() => expect(api.listRequests('POST /auth/sign-out')).toHaveLength(1))
  expect(api.listRequests('POST /auth/sign-out')[0].headers.get('Authorization')).toBe('Bearer first-token')
})

it('clears what was fetched at sign-out, and keeps what is unsent', async () => {
  adapters.storage.rows.set('cache:0', '{}').set('outbox:member:1', '{}')
  adapters.files.contentByName.set('downloads/1/plan.webp', '').set('unsent/1/photo.jpg', '')

  await signOutOffline()

  expect([...adapters.storage.rows.keys(), ...adapters.files.contentByName.keys()]).toEqual([
    'outbox:member:1',
    'unsent/1/photo.jpg',
  ])
  expect(adapters.photos.clearImageCache).toHaveBeenCalled()
})
