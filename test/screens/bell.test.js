import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { createPhone, renderApp, resizeToTablet } from '../renderApp'

const buildEvent = (values) =>
  buildRecord('Event', { type: 'approved', refType: 'spec', actor: 'Asha', read: true, ...values })

it('groups events by the day in the studio’s time zone', async () => {
  const timestamps = ['2020-01-10T08:00:00Z', '2020-01-09T19:00:00Z', '2020-01-09T18:00:00Z']
  await renderApp(
    createPhone({ records: { events: timestamps.map((createdAt) => buildEvent({ createdAt })) } }),
    ROUTES.bell,
  )

  const dayHeadings = await screen.findAllByRole('heading', { name: /January/ })

  expect(dayHeadings).toHaveLength(2)
  expect(dayHeadings[0]).toHaveTextContent(/ 10 January/)
  expect(dayHeadings[1]).toHaveTextContent(/ 9 January/)
})

it('clears the unread state with Mark all as read', async () => {
  const event = buildEvent({ read: false })
  const phone = createPhone({ records: { events: [event] } })
  phone.api.handle('GET /events/unread-count', () => ({ unreadCount: event.read ? 0 : 1 }))
  phone.api.handle('POST /events/read-all', () => {
    event.read = true
    return { unreadCount: 0 }
  })
  await renderApp(phone, ROUTES.bell)
  await screen.findByRole('button', { name: /^Unread\. Asha approved/ })

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }))

  expect(await screen.findByRole('button', { name: /^Asha approved/ })).toBeOnTheScreen()
  await waitFor(() => expect(screen.queryByText('1 unread')).toBeNull())
})

it('explains that Mark all as read needs a connection, and offers Retry', async () => {
  const phone = createPhone({ records: { events: [buildEvent({ read: false })] } })
  phone.api.handle('GET /events/unread-count', () => ({ unreadCount: 1 }))
  await renderApp(phone, ROUTES.bell)
  const button = await screen.findByRole('button', { name: 'Mark all as read' })
  phone.api.isOnline = false

  fireEvent.press(button)

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

it('loads the next page at the end of the list', async () => {
  const phone = createPhone()
  const firstPage = { results: [buildEvent()], next: 'http://localhost/events?cursor=second' }
  const secondPage = { results: [buildEvent({ actor: 'Rohan' })], next: null }
  phone.api.handle('GET /events', ({ query }) => (query.cursor === 'second' ? secondPage : firstPage))
  await renderApp(phone, ROUTES.bell)

  fireEvent(await screen.findByText('Asha approved'), 'endReached')

  expect(await screen.findByText('Rohan approved')).toBeOnTheScreen()
})

it('writes a visit’s date in words', async () => {
  const event = buildEvent({ type: 'photo_added', refType: 'visit', refTitle: '2020-01-09' })

  await renderApp(createPhone({ records: { events: [event] } }), ROUTES.bell)

  expect(await screen.findByText('Site visit · 9 January 2020')).toBeOnTheScreen()
})

it('keeps an event that was opened offline read, and tells the server later', async () => {
  const phone = createPhone({ records: { events: [buildEvent({ read: false })] } })
  await renderApp(phone, ROUTES.bell)
  const card = await screen.findByRole('button', { name: /^Unread\. Asha approved/ })
  phone.adapters.network.setConnected(false)

  fireEvent.press(card)
  fireEvent.press((await screen.findAllByRole('button', { name: 'Back' })).at(-1))
  await screen.findByRole('button', { name: /^Asha approved/ })
  phone.adapters.network.setConnected(true)

  await waitFor(() => expect(phone.api.listRequests('POST /events/{id}/read')).toHaveLength(1))
})

it('opens an event’s item beside the list on a tablet', async () => {
  const project = buildRecord('Project')
  const stage = buildRecord('Stage', { projectId: project.id, title: 'Joinery' })
  const event = buildEvent({ projectId: project.id, refType: 'stage', refId: stage.id })
  await renderApp(
    createPhone({ records: { projects: [project], stages: [stage], events: [event] } }),
    ROUTES.bell,
  )
  resizeToTablet()
  await screen.findByText('Choose an item')

  fireEvent.press(await screen.findByRole('button', { name: /^Asha signed off/ }))

  expect(await screen.findByRole('heading', { name: 'Joinery' })).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: 'Notifications' })).toBeOnTheScreen()
})
