import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { buildMe, createPhone, renderApp } from '../renderApp'

const project = buildRecord('Project', { name: 'Loft', status: 'active' })
const params = { projectId: project.id }
const DRAGGED_PIN = { lat: 18.5617, lng: 73.7868 }

const createProjectPhone = (options) => createPhone({ records: { projects: [{ ...project }] }, ...options })

/** Opens the pin screen, and returns the function that delivers the pending fix. */
async function openPinWithLateFix(phone) {
  const fix = await phone.adapters.location.getFix()
  let resolveFix
  phone.adapters.location.getFix.mockReturnValue(new Promise((resolve) => (resolveFix = resolve)))
  await renderApp(phone, ROUTES.sitePin, params)
  await screen.findByText('Finding your location.')
  return () => act(async () => resolveFix(fix))
}

async function savePin(phone) {
  fireEvent.press(screen.getByRole('button', { name: 'Save pin' }))
  await waitFor(() => expect(phone.api.listRequests('PATCH /projects/{id}')).toHaveLength(1))
  return phone.api.listRequests('PATCH /projects/{id}')[0].body
}

it('shows Visits to a teammate who follows a link to Fees', async () => {
  await renderApp(createProjectPhone({ me: buildMe({ role: 'teammate' }) }), ROUTES.project, {
    ...params,
    tab: 'fees',
  })

  expect(await screen.findByRole('tab', { name: 'Visits', selected: true })).toBeOnTheScreen()
  expect(screen.queryByRole('tab', { name: 'Fees' })).toBeNull()
})

it('saves the dragged position when a fix arrives late', async () => {
  const phone = createProjectPhone()
  const deliverFix = await openPinWithLateFix(phone)

  fireEvent(screen.getByTestId('pin-map'), 'move', DRAGGED_PIN)
  await deliverFix()

  expect(await savePin(phone)).toEqual({ pinLat: DRAGGED_PIN.lat, pinLng: DRAGGED_PIN.lng })
})

it('saves a tapped pin when the location permission is denied', async () => {
  const phone = createProjectPhone()
  phone.adapters.location.requestPermission.mockResolvedValue(false)
  await renderApp(phone, ROUTES.sitePin, params)
  await screen.findByText(/Location is off/)

  fireEvent(screen.getByTestId('pin-map'), 'move', DRAGGED_PIN)

  expect(await savePin(phone)).toEqual({ pinLat: DRAGGED_PIN.lat, pinLng: DRAGGED_PIN.lng })
})

it('starts another export after one has failed', async () => {
  const exports = [buildRecord('Export', { ...params, status: 'failed' })]
  const phone = createPhone({ records: { projects: [project], exports } })
  await renderApp(phone, ROUTES.projectExport, params)
  await screen.findByText(/could not be prepared/)

  fireEvent.press(screen.getByRole('button', { name: 'Prepare export' }))

  await waitFor(() => expect(phone.api.listRequests('POST /exports')).toHaveLength(1))
})
