import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRefusal } from '../fakes/api'
import { buildRecord } from '../fakes/openapi'
import { createPhone, renderApp, restartApp } from '../renderApp'
import { openVisitForm, saveVisit, typeNote } from './visitHarness'

const appStateListeners = new Set()

beforeEach(() => {
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
})

const isLockShown = () => screen.queryByText('Plinth is locked') !== null
const setAppState = (appState) => act(async () => appStateListeners.forEach((listener) => listener(appState)))

async function leaveApp(appState, durationMs) {
  const leftAt = Date.now()
  const clock = jest.spyOn(Date, 'now').mockReturnValue(leftAt)
  await setAppState(appState)
  clock.mockReturnValue(leftAt + durationMs)
  await setAppState('active')
  clock.mockRestore()
}

/** Returns a phone with app lock on, whose user cancels each prompt. */
function createLockedPhone(options) {
  const phone = createPhone(options)
  phone.adapters.storage.rows.set('preferences', JSON.stringify({ state: { isAppLockOn: true }, version: 1 }))
  phone.adapters.biometrics.authenticate.mockResolvedValue(false)
  return phone
}

async function unlockApp({ adapters }) {
  await waitFor(() => expect(adapters.biometrics.authenticate).toHaveBeenCalled())
  adapters.biometrics.authenticate.mockResolvedValueOnce(true)
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }))
  await waitFor(() => expect(isLockShown()).toBe(false))
}

describe('app lock', () => {
  it.each([
    ['background', 59_999, false],
    ['background', 60_000, true],
    ['background', -1000, true],
    ['inactive', 120_000, false],
  ])('after being %s for %d ms, locked is %s', async (appState, durationMs, isLocked) => {
    const phone = createLockedPhone()
    await renderApp(phone, ROUTES.sync)
    await unlockApp(phone)

    await leaveApp(appState, durationMs)

    expect(isLockShown()).toBe(isLocked)
  })

  it('hides an open form from screen readers without unmounting it', async () => {
    const phone = createLockedPhone()
    await renderApp(phone, ROUTES.projectForm)
    await unlockApp(phone)
    const input = await screen.findByLabelText('Project name')

    await leaveApp('background', 60_000)

    expect(screen.queryByLabelText('Project name')).toBeNull()
    expect(input).toBeOnTheScreen()
  })

  it('turns itself off on a phone whose passcode was removed', async () => {
    const phone = createLockedPhone()
    phone.adapters.biometrics.hasScreenLock.mockResolvedValue(false)

    await renderApp(phone, ROUTES.sync)

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen()
  })
})

describe('alerts', () => {
  /** Taps an alert about a stage while the app is not running. */
  function tapAlertBeforeStart({ api, adapters }) {
    const project = buildRecord('Project', { name: 'Loft' })
    const stage = buildRecord('Stage', { projectId: project.id, title: 'Joinery' })
    const event = buildRecord('Event', { projectId: project.id, refType: 'stage', refId: stage.id })
    Object.assign(api.records, { projects: [project], stages: [stage], events: [event] })
    adapters.push.tapAlert({ eventId: event.id, projectId: project.id, refType: 'stage', refId: stage.id })
  }

  function createAlertPhone(alertsOn) {
    const phone = createPhone()
    phone.api.handle('GET /device', () => ({ alertsOn, availablePlatforms: ['ios'] }))
    return phone
  }

  it('opens the item of a tap that started the app', async () => {
    const phone = createPhone()
    tapAlertBeforeStart(phone)

    await renderApp(phone)

    expect(await screen.findByRole('heading', { name: 'Joinery' })).toBeOnTheScreen()
  })

  it('marks the event of a tap as read', async () => {
    const phone = createPhone()
    tapAlertBeforeStart(phone)

    await renderApp(phone)

    const listPaths = () => phone.api.listRequests('POST /events/{id}/read').map(({ pathname }) => pathname)
    await waitFor(() => expect(listPaths()).toEqual([`/events/${phone.api.records.events[0].id}/read`]))
  })

  it('opens the cached drawing of a revision without a connection', async () => {
    const project = buildRecord('Project')
    const projectId = project.id
    const drawing = buildRecord('Drawing', { projectId, number: 'A-101', title: 'Ground floor' })
    const revision = buildRecord('Revision', { projectId, drawingId: drawing.id })
    const phone = createPhone({
      records: { projects: [project], drawings: [drawing], revisions: [revision] },
    })
    await renderApp(phone, ROUTES.drawing, { projectId, id: drawing.id })
    await screen.findByRole('heading', { name: /Ground floor/ })
    await waitFor(() => expect([...phone.adapters.storage.rows.values()].join()).toContain(revision.id))
    phone.api.isOnline = false
    const tapData = { eventId: 'event-1', projectId, refType: 'revision', refId: revision.id }

    await restartApp(phone)
    act(() => phone.adapters.push.tapAlert({ ...tapData, drawingId: drawing.id }))

    expect(await screen.findByRole('heading', { name: /Ground floor/ })).toBeOnTheScreen()
  })

  it('handles a tap only after unlocking', async () => {
    const phone = createLockedPhone()
    tapAlertBeforeStart(phone)
    await renderApp(phone)
    await waitFor(() => expect(phone.api.listRequests('GET /me')).not.toEqual([]))
    expect(phone.api.listRequests('POST /events/{id}/read')).toEqual([])

    await unlockApp(phone)

    expect(await screen.findByRole('heading', { name: 'Joinery' })).toBeOnTheScreen()
  })

  it('registers a changed token', async () => {
    const { api, adapters } = createAlertPhone(true)
    const listTokens = () => api.listRequests('PUT /device').map(({ body }) => body.token)
    await renderApp({ adapters }, ROUTES.sync)
    await waitFor(() => expect(listTokens()).toEqual(['a1']))

    adapters.push.changeToken('b2')

    await waitFor(() => expect(listTokens()).toEqual(['a1', 'b2']))
  })

  it('leads to the system settings when the permission is denied', async () => {
    const phone = createAlertPhone(false)
    phone.adapters.push.requestPermission.mockResolvedValue(false)
    await renderApp(phone, ROUTES.settings)

    fireEvent(await screen.findByLabelText('Alerts'), 'valueChange', true)
    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }))

    await waitFor(() => expect(phone.adapters.sharing.openSettings).toHaveBeenCalled())
    expect(phone.api.listRequests('PUT /device')).toEqual([])
  })
})

it('lists a visit that is only on this phone among all recent visits', async () => {
  const phone = await openVisitForm()
  phone.api.handle('POST /visits', () => buildRefusal(503, 'unavailable'))
  await typeNote('Lintel cast.')
  await saveVisit()

  await restartApp(phone, ROUTES.overviewSection, { section: 'recentVisits' })

  expect(await screen.findByRole('button', { name: 'Lintel cast.' })).toHaveTextContent(/Pending/)
})
