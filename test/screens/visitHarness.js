import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { createPhone, renderApp } from '../renderApp'

export const buildProject = (values) =>
  buildRecord('Project', { name: 'Baner Residence', status: 'active', readOnlyReason: null, ...values })
export const project = buildProject()
export const buildVisit = (values) =>
  buildRecord('Visit', { projectId: project.id, showToClient: true, ...values })

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

export const typeNote = async (text) => fireEvent.changeText(await screen.findByLabelText('Note'), text)
export const waitForFormToClose = () =>
  waitFor(() => expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen())

export async function waitForBody({ api }, route) {
  await waitFor(() => expect(api.listRequests(route)).toHaveLength(1))
  return api.listRequests(route)[0].body
}

export async function openVisitForm({ projects = [project], params } = {}) {
  const phone = createPhone({ records: { projects } })
  await renderApp(phone, ROUTES.visitForm, params)
  return phone
}

export async function saveVisit() {
  await pressButton('Save visit')
  await waitForFormToClose()
}
