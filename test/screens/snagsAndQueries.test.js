import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Keyboard } from 'react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRefusal } from '../fakes/api'
import { buildRecord } from '../fakes/openapi'
import { createPhone, dropDraftWritesAfterSave, renderApp, restartApp } from '../renderApp'

const project = buildRecord('Project', { name: 'Loft', readOnlyReason: null })
const projectId = project.id

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

it('keeps the assignee and clears the title after "Save and add another"', async () => {
  const snags = [buildRecord('Snag', { projectId, assignee: 'Patil Tiles' })]
  const phone = createPhone({ records: { projects: [project], snags } })
  await renderApp(phone, ROUTES.snagForm, { projectId })
  fireEvent.press(await screen.findByRole('radio', { name: 'Patil Tiles' }))
  fireEvent.changeText(screen.getByLabelText('What needs fixing'), 'Cracked tile')

  await pressButton('Save and add another')

  await waitFor(() => expect(phone.api.listRequests('POST /snags')).toHaveLength(1))
  expect(phone.api.listRequests('POST /snags')[0].body).toMatchObject({
    title: 'Cracked tile',
    assignee: 'Patil Tiles',
  })
  expect(screen.getByLabelText('What needs fixing')).toHaveDisplayValue('')
  expect(screen.getByLabelText('Assigned to')).toHaveDisplayValue('Patil Tiles')
})

describe('when the process is terminated during Save', () => {
  async function fillSnagForm() {
    const phone = createPhone({ records: { projects: [project] } })
    await renderApp(phone, ROUTES.snagForm, { projectId })
    fireEvent.changeText(await screen.findByLabelText('What needs fixing'), 'Cracked tile')
    return phone
  }

  it('does not restore the draft of a snag that is in the outbox', async () => {
    const phone = await fillSnagForm()
    phone.api.handle('POST /snags', () => buildRefusal(503, 'database_unavailable'))
    dropDraftWritesAfterSave(phone)
    await pressButton('Save snag')
    await waitFor(() => expect(phone.api.listRequests('POST /snags')).toHaveLength(1))

    await restartApp(phone, ROUTES.snagForm, { projectId })

    expect(await screen.findByLabelText('What needs fixing')).toHaveDisplayValue('')
  })

  it('restores the draft of a snag that did not reach the outbox', async () => {
    const phone = await fillSnagForm()
    const multiSet = jest.spyOn(phone.adapters.storage, 'multiSet').mockReturnValue(new Promise(() => {}))
    fireEvent.press(screen.getByRole('button', { name: 'Save snag' }))
    await waitFor(() => expect(multiSet).toHaveBeenCalled())

    await restartApp(phone, ROUTES.snagForm, { projectId })

    expect(await screen.findByLabelText('What needs fixing')).toHaveDisplayValue('Cracked tile')
  })
})

it('leaves a snag open when the camera is cancelled', async () => {
  const snag = buildRecord('Snag', { projectId, status: 'open', photos: [] })
  const phone = createPhone({ records: { projects: [project], snags: [snag] } })
  phone.adapters.photos.takePhoto.mockResolvedValue([])
  await renderApp(phone, ROUTES.snag, { projectId, id: snag.id })

  await pressButton('Close snag')
  await pressButton('Take photo and close')

  await waitFor(() => expect(phone.adapters.photos.takePhoto).toHaveBeenCalled())
  expect(screen.getByText('Open')).toBeOnTheScreen()
  expect(phone.api.listRequests('POST /snags/{id}/close')).toEqual([])
})

it('attaches the "after" photo when the process is terminated while the camera is open', async () => {
  const snag = buildRecord('Snag', { projectId, status: 'open', photos: [] })
  const phone = createPhone({ records: { projects: [project], snags: [snag] } })
  phone.adapters.photos.takePhoto.mockReturnValue(new Promise(() => {}))
  phone.adapters.photos.getInterruptedPhotos.mockResolvedValue(['file:///cache/camera.jpg'])
  await renderApp(phone, ROUTES.snag, { projectId, id: snag.id })
  await pressButton('Close snag')
  await pressButton('Take photo and close')
  await waitFor(() => expect(phone.adapters.photos.takePhoto).toHaveBeenCalled())

  await restartApp(phone)

  await waitFor(() => expect(phone.api.listRequests('POST /media')).toHaveLength(1))
  expect(phone.api.listRequests('POST /media')[0].body).toMatchObject({ parentId: snag.id, side: 'after' })
})

it('closes a snag with a new photo after the server has refused its close', async () => {
  const afterPhoto = buildRecord('Photo', { side: 'after', status: 'ready' })
  const snag = buildRecord('Snag', { projectId, status: 'open', photos: [afterPhoto] })
  const phone = createPhone({ records: { projects: [project], snags: [snag] } })
  phone.api.handle('POST /snags/{id}/close', () =>
    phone.api.listRequests('POST /media').length === 0
      ? buildRefusal(400, 'after_photo_required')
      : { ...snag, status: 'closed' },
  )
  await renderApp(phone, ROUTES.snag, { projectId, id: snag.id })
  await pressButton('Close snag')
  await screen.findByText(/not sent\. A snag needs an “after” photo/)

  await pressButton('Add another')
  await pressButton('Take photo and close')

  await waitFor(() => expect(phone.api.listRequests('POST /snags/{id}/close')).toHaveLength(2))
  expect(phone.api.listRequests('POST /media')).toHaveLength(1)
  expect(screen.queryByText(/not sent/)).toBeNull()
})

it('closes the keyboard, which could cover the error, when a query has no date', async () => {
  await renderApp(createPhone({ records: { projects: [project] } }), ROUTES.queryForm, { projectId })
  fireEvent.changeText(await screen.findByLabelText('Question'), 'Switch height?')
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear()

  await pressButton('Save query')

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled())
})

it('sends an answer without the other fields of its query', async () => {
  const siteQuery = buildRecord('SiteQuery', { projectId, status: 'open', answer: '' })
  const phone = createPhone({ records: { projects: [project], queries: [siteQuery] } })
  await renderApp(phone, ROUTES.query, { projectId, id: siteQuery.id })
  await pressButton('Answer query')
  fireEvent.changeText(await screen.findByLabelText('Answer'), '750 mm ')

  await pressButton('Save answer')

  await waitFor(() => expect(phone.api.listRequests('PATCH /queries/{id}')).toHaveLength(1))
  expect(phone.api.listRequests('PATCH /queries/{id}')[0].body).toEqual({ answer: '750 mm' })
})

it('counts an overdue query as answered before its answer has synced', async () => {
  const values = { projectId, question: 'Switch height?', status: 'open', answer: '', isOverdue: true }
  const phone = createPhone({ records: { projects: [project], queries: [buildRecord('SiteQuery', values)] } })
  await renderApp(phone, ROUTES.project, { projectId, tab: 'queries' })
  await pressButton(/Switch height/)
  act(() => phone.adapters.network.setConnected(false))
  await pressButton('Answer query')
  fireEvent.changeText(await screen.findByLabelText('Answer'), '750 mm')

  await pressButton('Save answer')
  await screen.findByRole('button', { name: 'Edit answer' })
  await pressButton('Back')

  expect(await screen.findByRole('radio', { name: /Answered/ })).toBeOnTheScreen()
  expect(screen.queryByRole('radio', { name: /Overdue/ })).toBeNull()
})
