import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { createPhone, renderApp, resizeToTablet } from '../renderApp'

const project = buildRecord('Project', { name: 'Loft', readOnlyReason: null })
const projectId = project.id

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

describe('the pane beside a filtered list', () => {
  // A title occurs twice while the pane shows its snag: once in the list and once in the pane.
  const waitForPane = (title) => waitFor(() => expect(screen.getAllByText(title)).toHaveLength(2))

  async function openSnags() {
    const snags = [
      buildRecord('Snag', { projectId, title: 'Cracked tile', status: 'open' }),
      buildRecord('Snag', { projectId, title: 'Loose hinge', status: 'open' }),
      buildRecord('Snag', { projectId, title: 'Damp wall', status: 'closed' }),
    ]
    const phone = createPhone({ records: { projects: [project], snags } })
    await renderApp(phone, ROUTES.project, { projectId, tab: 'snags' })
    resizeToTablet()
    await pressButton(/Loose hinge/)
    await waitForPane('Loose hinge')
  }

  it('opens the first listed record when the filter hides the open one', async () => {
    await openSnags()

    fireEvent.press(screen.getByRole('radio', { name: /Closed/ }))

    await waitForPane('Damp wall')
    expect(screen.queryByText('Loose hinge')).toBeNull()
  })

  it('keeps a record that the filter lists', async () => {
    await openSnags()

    fireEvent.press(screen.getByRole('radio', { name: /Open/ }))

    await waitFor(() => expect(screen.queryByText('Damp wall')).toBeNull())
    expect(screen.getAllByText('Loose hinge')).toHaveLength(2)
  })
})

describe('the side menu', () => {
  async function openPhotoViewer() {
    const visit = buildRecord('Visit', { projectId, photos: [buildRecord('Photo', { status: 'ready' })] })
    const phone = createPhone({ records: { projects: [project], visits: [visit] } })
    await renderApp(phone, ROUTES.visit, { projectId, id: visit.id })
    resizeToTablet()
    await screen.findByRole('tab', { name: 'Projects' })
    await pressButton('Photo 1 of 1')
    await screen.findByRole('button', { name: 'Close' })
  }

  it('is hidden while the photo viewer is open', async () => {
    await openPhotoViewer()

    await waitFor(() => expect(screen.queryByRole('tab', { name: 'Projects' })).toBeNull())
  })

  it('is shown after the photo viewer closes', async () => {
    await openPhotoViewer()

    await pressButton('Close')

    expect(await screen.findByRole('tab', { name: 'Projects' })).toBeOnTheScreen()
  })
})
