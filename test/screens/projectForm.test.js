import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { createPhone, renderApp, restartApp } from '../renderApp'

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save project' }))

it('asks for a name before saving', async () => {
  await renderApp(createPhone(), ROUTES.projectForm)

  pressSave()

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen()
})

it('restores a draft after the process dies', async () => {
  const phone = createPhone()
  await renderApp(phone, ROUTES.projectForm)
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Hillside House')

  await restartApp(phone, ROUTES.projectForm)

  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Hillside House')
})

it('sends only the changed fields of an edit', async () => {
  const project = buildRecord('Project', { name: 'Loft', clientName: 'Shah' })
  const phone = createPhone({ records: { projects: [project] } })
  await renderApp(phone, ROUTES.projectForm, { id: project.id })
  fireEvent.changeText(await screen.findByLabelText('Client name'), 'Shah & Sons')

  pressSave()

  await waitFor(() => expect(phone.api.listRequests('PATCH /projects/{id}')).toHaveLength(1))
  expect(phone.api.listRequests('PATCH /projects/{id}')[0].body).toEqual({ clientName: 'Shah & Sons' })
})
