import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { createPhone, renderApp, resizeToTablet } from '../renderApp'

const project = buildRecord('Project', {
  name: 'Loft',
  readOnlyReason: null,
  linkEnabled: true,
  clientLinkUrl: 'https://example.com/c/token',
})
const projectId = project.id

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

it('sends only the ticked specs', async () => {
  const specs = ['Marble', 'Linen'].map((title) =>
    buildRecord('Spec', { projectId, title, approvalStatus: 'draft', itemVersion: 1 }),
  )
  const phone = createPhone({ records: { projects: [project], specs } })
  await renderApp(phone, ROUTES.project, { projectId, tab: 'specs' })
  await pressButton('Select')
  fireEvent.press(await screen.findByRole('checkbox', { name: /Linen/ }))

  await pressButton('Send 1 spec')

  await screen.findByText('Sent for approval')
  expect(phone.api.listRequests('POST /specs/{id}/send').map(({ pathname }) => pathname)).toEqual([
    `/specs/${specs[0].id}/send`,
  ])
})

it('keeps the ticked specs when Back closes a screen above them', async () => {
  const backListeners = new Set()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener)
    return { remove: () => backListeners.delete(listener) }
  })
  const specs = [buildRecord('Spec', { projectId, approvalStatus: 'draft' })]
  await renderApp(createPhone({ records: { projects: [project], specs } }), ROUTES.project, {
    projectId,
    tab: 'specs',
  })
  await pressButton('Select')
  await pressButton('More options')
  await pressButton('Edit project')
  await screen.findByRole('button', { name: 'Save project' })

  act(() => void [...backListeners].findLast((listener) => listener()))

  expect(await screen.findByRole('button', { name: 'Send 1 spec' })).toBeOnTheScreen()
})

it("leaves the client's photos out of a spec's form", async () => {
  const photos = ['client', 'studio'].map((uploadedBy) => buildRecord('Photo', { uploadedBy }))
  const spec = buildRecord('Spec', { projectId, photos, approvalStatus: 'draft' })
  const phone = createPhone({ records: { projects: [project], specs: [spec] } })

  await renderApp(phone, ROUTES.specForm, { projectId, id: spec.id })

  expect(await screen.findAllByRole('button', { name: /Remove photo/ })).toHaveLength(1)
})

it('saves a credit and a duration as people type them', async () => {
  const phone = createPhone({ records: { projects: [project] } })
  await renderApp(phone, ROUTES.extraWorkForm, { projectId })
  fireEvent.changeText(await screen.findByLabelText('What is the work'), 'Omit the pergola')
  fireEvent.changeText(screen.getByLabelText('Cost'), '-1.5L')
  fireEvent.changeText(screen.getByLabelText('Extra days'), '2 weeks')

  await pressButton('Save extra work')

  await waitFor(() => expect(phone.api.listRequests('POST /extra-work')).toHaveLength(1))
  expect(phone.api.listRequests('POST /extra-work')[0].body).toMatchObject({ cost: '-150000.00', days: 14 })
})

it('offers neither Edit nor Delete for approved extra work', async () => {
  const item = buildRecord('ExtraWork', { projectId, status: 'approved', approvalStatus: 'approved' })
  const phone = createPhone({ records: { projects: [project], 'extra-work': [item] } })
  await renderApp(phone, ROUTES.extraWork, { projectId, id: item.id })

  await pressButton('More options')

  expect(await screen.findByRole('button', { name: 'Extra work note PDF' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull()
})

it("shows the client's request in the form of a spec", async () => {
  const spec = buildRecord('Spec', { projectId, approvalStatus: 'change_requested', itemVersion: 2 })
  const decisions = [
    [1, 'Use brass'],
    [2, 'One shade lighter'],
  ].map(([itemVersion, comment]) =>
    buildRecord('Decision', { projectId, itemType: 'spec', itemId: spec.id, itemVersion, comment }),
  )
  const phone = createPhone({ records: { projects: [project], specs: [spec], decisions } })

  await renderApp(phone, ROUTES.specForm, { projectId, id: spec.id })

  expect(await screen.findByText('The client asked: “One shade lighter”')).toBeOnTheScreen()
})

it('opens newly added extra work beside the list on a tablet', async () => {
  const item = buildRecord('ExtraWork', { projectId, description: 'Shelving', approvalStatus: 'draft' })
  const phone = createPhone({ records: { projects: [project], 'extra-work': [item] } })
  await renderApp(phone, ROUTES.project, { projectId, tab: 'extraWork' })
  resizeToTablet()
  await waitFor(() => expect(screen.getAllByText('Shelving')).toHaveLength(2))
  await pressButton('Add extra work')
  fireEvent.changeText(await screen.findByLabelText('What is the work'), 'Wardrobe')
  fireEvent.changeText(screen.getByLabelText('Cost'), '500')

  await pressButton('Save extra work')

  await waitFor(() => expect(screen.getAllByText('Wardrobe')).toHaveLength(2))
})
