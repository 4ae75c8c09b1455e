import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { buildMe, createPhone, renderApp } from '../renderApp'

const project = buildRecord('Project', { name: 'Loft', status: 'active' })
const projectId = project.id

const createProjectPhone = (records, me) => createPhone({ me, records: { projects: [project], ...records } })
const openReport = (phone, type, params) => renderApp(phone, ROUTES.report, { type, projectId, ...params })

async function waitForSharedHtml({ adapters }) {
  await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalledTimes(1))
  return adapters.printing.printToFile.mock.lastCall[0]
}

it('shares the document after Retry when the first attempt had no connection', async () => {
  const specs = [buildRecord('Spec', { projectId, title: 'Rosewood veneer', approvalStatus: 'approved' })]
  const phone = createProjectPhone({ specs })
  phone.api.handle('GET /specs', () => Promise.reject(new TypeError('Network request failed')))
  await openReport(phone, 'contractorSheet')
  await screen.findByText(/This needs a connection/)

  phone.api.handle('GET /specs', () => undefined)
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(await waitForSharedHtml(phone)).toContain('Rosewood veneer')
})

it('prints the snags of the chosen assignee only', async () => {
  const snags = [
    buildRecord('Snag', { projectId, title: 'Loose switch', assignee: 'Electrician' }),
    buildRecord('Snag', { projectId, title: 'Cracked tile', assignee: 'Mason' }),
  ]
  const phone = createProjectPhone({ snags })
  await openReport(phone, 'snagList')

  fireEvent.press(await screen.findByRole('radio', { name: 'Mason' }))
  fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }))

  const html = await waitForSharedHtml(phone)
  expect(html).toContain('Cracked tile')
  expect(html).not.toContain('Loose switch')
})

it('does not open the share sheet by itself when a photo is missing', async () => {
  const visit = buildRecord('Visit', { projectId, photos: [buildRecord('Photo', { status: 'failed' })] })
  const phone = createProjectPhone({ visits: [visit] })

  await openReport(phone, 'visit', { id: visit.id })

  expect(await screen.findByText(/1 photo could not be loaded/)).toBeOnTheScreen()
  expect(phone.adapters.sharing.shareFile).not.toHaveBeenCalled()
})

it('refuses the fee statement to a teammate', async () => {
  const phone = createProjectPhone({}, buildMe({ role: 'teammate' }))

  await openReport(phone, 'feeStatement')

  expect(await screen.findByText('Only the studio owner can do this.')).toBeOnTheScreen()
  expect(phone.api.listRequests('GET /fees')).toEqual([])
})
