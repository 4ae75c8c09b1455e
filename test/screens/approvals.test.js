import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRefusal } from '../fakes/api'
import { buildRecord } from '../fakes/openapi'
import { buildMe, createPhone, renderApp, restartApp } from '../renderApp'

const LINK_URL = 'http://localhost/c/token'

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

async function renderStage({ me, projectValues, stageValues, preferences, routeName = ROUTES.stage } = {}) {
  const project = buildRecord('Project', {
    clientLinkUrl: LINK_URL,
    clientWhatsapp: '+919876543210',
    ...projectValues,
  })
  const stage = buildRecord('Stage', {
    projectId: project.id,
    title: 'Doors & windows',
    status: 'in_progress',
    approvalStatus: 'draft',
    itemVersion: 3,
    ...stageValues,
  })
  const phone = createPhone({ me, records: { projects: [project], stages: [stage] } })
  if (preferences)
    phone.adapters.storage.rows.set('preferences', JSON.stringify({ state: preferences, version: 1 }))
  await renderApp(phone, routeName, { projectId: project.id, id: stage.id })
  return { ...phone, stage }
}

const SENT_VALUES = { status: 'awaiting_signoff', approvalStatus: 'sent', sentAt: '2027-01-08T10:00:00Z' }

it('sends the version that is on screen', async () => {
  const { api } = await renderStage()

  await pressButton('Request sign-off')

  await screen.findByText('Sign-off requested')
  expect(api.listRequests('POST /stages/{id}/send')).toMatchObject([{ body: { itemVersion: 3 } }])
})

it('offers an upgrade instead of sending on a plan without the client link', async () => {
  const me = buildMe({ plan: buildRecord('Plan', { name: 'free', features: [] }) })
  const { api } = await renderStage({ me })

  await pressButton('Request sign-off')

  expect(await screen.findByText('The client link comes with Pro and above.')).toBeOnTheScreen()
  expect(api.listRequests('POST /stages/{id}/send')).toEqual([])
})

it('tells a teammate that only the owner can turn the link on', async () => {
  const { api } = await renderStage({
    me: buildMe({ role: 'teammate' }),
    projectValues: { clientLinkUrl: null },
  })

  await pressButton('Request sign-off')

  expect(await screen.findByText(/Ask the studio owner to turn it on/)).toBeOnTheScreen()
  expect(api.listRequests('POST /stages/{id}/send')).toEqual([])
})

it('reminds the client with the item’s title and link', async () => {
  const { adapters, stage } = await renderStage({ stageValues: SENT_VALUES })

  await pressButton('Remind on WhatsApp')

  await waitFor(() => expect(adapters.sharing.openUrl).toHaveBeenCalled())
  const url = new URL(adapters.sharing.openUrl.mock.calls[0][0])
  expect(url.pathname).toBe('/919876543210')
  expect(url.searchParams.get('text')).toContain('• Doors & windows')
  expect(url.searchParams.get('text')).toContain(`${LINK_URL}?item=stage:${stage.id}`)
})

it('writes the message in the studio’s language, not the phone’s', async () => {
  const me = buildMe()
  me.studio.language = 'hi'
  const { adapters } = await renderStage({ me, stageValues: SENT_VALUES, preferences: { language: 'en' } })

  await pressButton('Remind on WhatsApp')

  await waitFor(() => expect(adapters.sharing.openUrl).toHaveBeenCalled())
  expect(decodeURIComponent(adapters.sharing.openUrl.mock.calls[0][0])).toContain('आपके फ़ैसले का इंतज़ार')
})

it('requires a comment to record a change request', async () => {
  const { api } = await renderStage({ projectValues: { clientName: 'Asha' } })
  await pressButton('More options')
  await pressButton('Record a decision')
  fireEvent.press(await screen.findByRole('radio', { name: 'Change requested' }))

  await pressButton('Save decision')

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen()
  expect(api.listRequests('POST /stages/{id}/record-decision')).toEqual([])
})

it('says on the form that an edit withdraws a sent item', async () => {
  await renderStage({ stageValues: SENT_VALUES, routeName: ROUTES.stageForm })

  expect(await screen.findByText(/Saving a change withdraws it/)).toBeOnTheScreen()
})

it('disables Save on the stage form of an archived project', async () => {
  await renderStage({ projectValues: { readOnlyReason: 'project_archived' }, routeName: ROUTES.stageForm })

  expect(await screen.findByRole('button', { name: 'Save stage' })).toBeDisabled()
})

it('shows the year once for a stage within one past year', async () => {
  await renderStage({ stageValues: { startDate: '2020-03-21', endDate: '2020-06-29' } })

  expect(await screen.findByText('21 Mar – 29 Jun 2020')).toBeOnTheScreen()
})

it('refuses a stage that ends before it starts', async () => {
  await renderStage({
    stageValues: { startDate: '2027-01-10', endDate: '2027-01-20' },
    routeName: ROUTES.stageForm,
  })
  await pressButton(/^Start date/)
  fireEvent(screen.getByTestId('date-picker'), 'change', '2027-02-01')

  await pressButton('Save stage')

  expect(await screen.findByText('The end date cannot be before the start date.')).toBeOnTheScreen()
})

it('shows an edit that a sign-off preceded apart from the signed-off values', async () => {
  const { stage, ...phone } = await renderStage({ stageValues: SENT_VALUES, routeName: ROUTES.stageForm })
  phone.api.handle('PATCH /stages/{id}', () => buildRefusal(409, 'item_locked'))
  fireEvent.changeText(await screen.findByLabelText('Stage name'), 'Doors only')
  await pressButton('Save stage')
  await waitFor(() => expect(phone.api.listRequests('PATCH /stages/{id}')).toHaveLength(1))

  Object.assign(stage, { status: 'signed_off', approvalStatus: 'approved' })
  await restartApp(phone, ROUTES.stage, { projectId: stage.projectId, id: stage.id })

  await screen.findByText('Your edit, not approved')
  expect(screen.getByRole('heading', { name: 'Doors & windows' })).toBeOnTheScreen()
})

it('moves a signed-off stage offline', async () => {
  const project = buildRecord('Project')
  const values = { projectId: project.id, status: 'signed_off', approvalStatus: 'approved' }
  const stages = ['Frame', 'Roof'].map((title, order) => buildRecord('Stage', { ...values, title, order }))
  const phone = createPhone({ records: { projects: [project], stages } })
  await renderApp(phone, ROUTES.project, { projectId: project.id, tab: 'stages' })
  await pressButton(/^Reorder/)
  phone.adapters.network.setConnected(false)

  await pressButton('Move Roof up')
  await screen.findByRole('button', { name: 'Move Frame down', disabled: true })
  await pressButton('Done')

  expect(screen.queryByText('Edit not applied')).toBeNull()
})

it('names the client’s photos before deleting their stage', async () => {
  await renderStage({ stageValues: { photos: [buildRecord('Photo', { uploadedBy: 'client' })] } })
  await pressButton('More options')

  await pressButton('Delete')

  expect(await screen.findByText(/1 photo from the client/)).toBeOnTheScreen()
})
