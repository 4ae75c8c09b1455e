import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRefusal } from '../fakes/api'
import { buildMe, createPhone, renderApp, restartApp } from '../renderApp'
import {
  buildVisit,
  openVisitForm,
  pressButton,
  project,
  saveVisit,
  typeNote,
  waitForBody,
} from './visitHarness'

describe('a visit that is saved offline', () => {
  let phone

  beforeEach(async () => {
    phone = await openVisitForm()
    await typeNote('Slab')
    await waitFor(() => expect([...phone.adapters.storage.rows.values()].join()).toContain(project.name))
    phone.api.isOnline = false
    await saveVisit()
  })

  it("shows on its project's card", async () => {
    await restartApp(phone, ROUTES.projects)

    expect(await screen.findByText(/Visited today/)).toBeOnTheScreen()
    expect(screen.getByText('Pending')).toBeOnTheScreen()
  })

  it('is shared from the Sync screen with its latest edit', async () => {
    await restartApp(phone, ROUTES.sync)
    await pressButton('More options')
    await pressButton('Edit')
    await typeNote('Slab cast')
    await saveVisit()

    fireEvent.press((await screen.findAllByRole('button', { name: 'More options' }))[0])
    await pressButton('Share')

    expect(phone.adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Slab cast'))
  })

  it('can be shared but not edited once its project is deleted', async () => {
    phone.api.records.projects = []
    phone.api.handle('POST /visits', () => buildRefusal(404, 'not_found'))
    phone.api.isOnline = true

    await restartApp(phone, ROUTES.sync)

    expect(await screen.findByText(/Its project has been deleted/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen()
    expect(screen.queryAllByRole('button', { name: 'Edit' })).toHaveLength(0)
  })
})

describe('a visit that the server has', () => {
  it('hides a visit of a read-only project', async () => {
    const visit = buildVisit()
    const projects = [{ ...project, readOnlyReason: 'project_over_limit' }]
    const phone = createPhone({ records: { projects, visits: [visit] } })
    await renderApp(phone, ROUTES.visit, { projectId: project.id, id: visit.id })

    fireEvent(await screen.findByLabelText('Show to client'), 'valueChange', false)

    expect(await waitForBody(phone, 'PATCH /visits/{id}')).toEqual({ showToClient: false })
  })

  it('says that the client may still see a visit that was hidden offline', async () => {
    const visit = buildVisit()
    const phone = createPhone({ records: { projects: [project], visits: [visit] } })
    await renderApp(phone, ROUTES.visit, { projectId: project.id, id: visit.id })
    const visibilitySwitch = await screen.findByLabelText('Show to client')
    phone.api.isOnline = false

    fireEvent(visibilitySwitch, 'valueChange', false)

    expect(await screen.findByText('Your client may see it until this change uploads')).toBeOnTheScreen()
  })

  it('shows the time of the save, not of the upload', async () => {
    const visit = buildVisit({ savedAt: '2027-01-09T10:45:00Z', createdAt: '2027-01-10T16:45:00Z' })
    const phone = createPhone({ records: { projects: [project], visits: [visit] } })

    await renderApp(phone, ROUTES.visit, { projectId: project.id, id: visit.id })

    expect(await screen.findByText(/^Logged 9 January.*4:15/)).toBeOnTheScreen()
  })

  it('is deleted after a confirmation', async () => {
    const visit = buildVisit()
    const phone = createPhone({ records: { projects: [project], visits: [visit] } })
    await renderApp(phone, ROUTES.visit, { projectId: project.id, id: visit.id })
    await pressButton('More options')
    await pressButton('Delete')
    await screen.findByText('Delete this visit?')

    await pressButton('Delete')

    await waitFor(() => expect(phone.api.records.visits).toEqual([]))
  })

  it("offers a teammate no changes to another author's visit", async () => {
    const visit = buildVisit()
    const phone = createPhone({
      me: buildMe({ role: 'teammate' }),
      records: { projects: [project], visits: [visit] },
    })

    await renderApp(phone, ROUTES.visit, { projectId: project.id, id: visit.id })

    expect(await screen.findByText('Shown to client')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'More options' })).not.toBeOnTheScreen()
  })

  it('mounts at most 40 rows of 2,000 visits', async () => {
    const visits = Array.from({ length: 2000 }, (_, index) => buildVisit({ note: `Note ${index}` }))
    const phone = createPhone({ records: { projects: [project], visits } })

    await renderApp(phone, ROUTES.project, { projectId: project.id, tab: 'visits' })

    expect((await screen.findAllByText(/^Note \d+$/)).length).toBeLessThanOrEqual(40)
  })
})

it('shows a visit that was saved offline on the Overview', async () => {
  const phone = await openVisitForm()
  await typeNote('Lintel cast.')
  await waitFor(() => expect(phone.api.listRequests('GET /overview')).not.toEqual([]))
  phone.adapters.network.setConnected(false)

  await saveVisit()

  expect(await screen.findByRole('button', { name: 'Lintel cast.' })).toHaveTextContent(/Pending/)
})

it('names an unsent visit in one line on the Sync screen', async () => {
  const phone = await openVisitForm()
  await typeNote('Slab cast.\n\nCure for a week.')
  phone.api.isOnline = false
  await saveVisit()

  await restartApp(phone, ROUTES.sync)

  expect(await screen.findByText(/Slab cast\. Cure/, { normalizer: (text) => text })).toBeOnTheScreen()
})
