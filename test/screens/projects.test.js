import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { buildMe, createPhone, renderApp, restartApp } from '../renderApp'

const project = buildRecord('Project', { name: 'Loft', status: 'active' })
const params = { projectId: project.id }

const createProjectPhone = (options) => createPhone({ records: { projects: [{ ...project }] }, ...options })

describe('the form', () => {
  const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save project' }))

  async function pickContact(phone, contact) {
    phone.adapters.contacts.pickContact.mockResolvedValue(contact)
    await renderApp(phone, ROUTES.projectForm)
    fireEvent.press(screen.getByRole('button', { name: 'Pick from contacts' }))
  }

  it('asks for a name before saving', async () => {
    await renderApp(createPhone(), ROUTES.projectForm)

    pressSave()

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen()
  })

  it('restores a draft after the process is terminated', async () => {
    const phone = createPhone()
    await renderApp(phone, ROUTES.projectForm)
    fireEvent.changeText(screen.getByLabelText('Project name'), 'Hillside House')

    await restartApp(phone, ROUTES.projectForm)

    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Hillside House')
  })

  it('sends only the changed fields of an edit', async () => {
    const phone = createProjectPhone()
    await renderApp(phone, ROUTES.projectForm, { id: project.id })
    fireEvent.changeText(await screen.findByLabelText('Client name'), 'Shah & Sons')

    pressSave()

    await waitFor(() => expect(phone.api.listRequests('PATCH /projects/{id}')).toHaveLength(1))
    expect(phone.api.listRequests('PATCH /projects/{id}')[0].body).toEqual({ clientName: 'Shah & Sons' })
  })

  it('fills the number that is chosen from a contact with several', async () => {
    const phones = [{ number: '98765 43210' }, { number: '+919876543210' }, { number: '091234 56789' }]
    await pickContact(createPhone(), { name: 'Anjali Deshpande', phones })

    fireEvent.press(await screen.findByText('+91 98765 43210'))

    expect(await screen.findByDisplayValue('+91 98765 43210')).toBeOnTheScreen()
    expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Anjali Deshpande')
  })

  it('says that a contact has no number', async () => {
    await pickContact(createPhone(), { name: 'Anjali Deshpande', phones: [] })

    expect(await screen.findByText(/has no phone number/)).toBeOnTheScreen()
  })

  it('offers Settings when the contacts permission is denied', async () => {
    const phone = createPhone()
    phone.adapters.contacts.requestPermission.mockResolvedValue(false)

    await pickContact(phone, null)

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })

  it('counts an unsent project towards the plan limit', async () => {
    const phone = createPhone({
      me: buildMe({ plan: buildRecord('Plan', { name: 'free', projectLimit: 1 }) }),
    })
    phone.api.isOnline = false
    await renderApp(phone, ROUTES.projectForm)
    fireEvent.changeText(screen.getByLabelText('Project name'), 'Loft')
    pressSave()
    await screen.findByText('No visits yet')
    await restartApp(phone, ROUTES.projects)

    fireEvent.press(await screen.findByRole('button', { name: 'New project' }))

    expect(await screen.findByText('Upgrade your plan')).toBeOnTheScreen()
  })
})

describe('the site pin', () => {
  const DRAGGED_PIN = { lat: 18.5617, lng: 73.7868 }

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
})

it('shows Visits to a teammate who follows a link to Fees', async () => {
  await renderApp(createProjectPhone({ me: buildMe({ role: 'teammate' }) }), ROUTES.project, {
    ...params,
    tab: 'fees',
  })

  expect(await screen.findByRole('tab', { name: 'Visits', selected: true })).toBeOnTheScreen()
  expect(screen.queryByRole('tab', { name: 'Fees' })).toBeNull()
})

describe('sending the client link', () => {
  const url = 'http://localhost/c/token'

  async function pressLinkButton(name) {
    const projects = [{ ...project, clientLinkUrl: url, clientWhatsapp: '+919876543210' }]
    const phone = createPhone({ records: { projects } })
    await renderApp(phone, ROUTES.project, params)
    fireEvent.press(await screen.findByRole('button', { name: 'Share client link' }))
    fireEvent.press(await screen.findByRole('button', { name }))
    return phone.adapters.sharing
  }

  it('copies the URL alone', async () => {
    const { copyText } = await pressLinkButton('Copy link')

    expect(copyText).toHaveBeenCalledWith(url)
  })

  it('shares a message with the URL', async () => {
    const { shareText } = await pressLinkButton('Share')

    expect(shareText).toHaveBeenCalledWith(expect.stringContaining(url))
  })

  it("opens the client's WhatsApp chat with the URL", async () => {
    const { openUrl } = await pressLinkButton('Send on WhatsApp')

    const { origin, pathname, searchParams } = new URL(openUrl.mock.calls[0][0])
    expect(origin + pathname).toBe('https://wa.me/919876543210')
    expect(searchParams.get('text')).toContain(url)
  })
})

it('disables the client link only after a confirmation', async () => {
  const phone = createPhone({
    records: { projects: [{ ...project, clientLinkUrl: 'http://localhost/c/token' }] },
  })
  await renderApp(phone, ROUTES.project, params)
  fireEvent.press(await screen.findByRole('button', { name: 'Share client link' }))
  fireEvent.press(await screen.findByRole('button', { name: /^Disable link/ }))
  await screen.findByText('Disable the link?')
  expect(phone.api.listRequests('POST /projects/{id}/disable-link')).toEqual([])

  fireEvent.press(screen.getByRole('button', { name: 'Disable' }))

  await waitFor(() => expect(phone.api.listRequests('POST /projects/{id}/disable-link')).toHaveLength(1))
})

it('starts another export after one has failed', async () => {
  const exports = [buildRecord('Export', { ...params, status: 'failed' })]
  const phone = createPhone({ records: { projects: [project], exports } })
  await renderApp(phone, ROUTES.projectExport, params)
  await screen.findByText(/could not be prepared/)

  fireEvent.press(screen.getByRole('button', { name: 'Prepare export' }))

  await waitFor(() => expect(phone.api.listRequests('POST /exports')).toHaveLength(1))
})
