import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRefusal } from '../fakes/api'
import { buildRecord } from '../fakes/openapi'
import { createPhone, renderApp, restartApp } from '../renderApp'

const project = buildRecord('Project', { name: 'Baner Residence', status: 'active' })
const projectId = project.id
const drawing = buildRecord('Drawing', { projectId, number: 'A-101', title: 'Ground floor' })
const drawingParams = { projectId, id: drawing.id }

const buildPage = (name) => ({ width: 4800, height: 3400, previewUrl: `/${name}`, zoomUrl: `/${name}-zoom` })

const buildRevision = (values) =>
  buildRecord('Revision', {
    projectId,
    drawingId: drawing.id,
    label: 'A',
    processingStatus: 'ready',
    pages: [buildPage('first'), buildPage('second')],
    ...values,
  })

const createDrawingPhone = (records) =>
  createPhone({ records: { projects: [project], drawings: [drawing], ...records } })

function createCommentPhone() {
  const revision = buildRevision()
  const values = { number: 1, pageIndex: 1, x: 0.5, y: 0.5, text: 'Move this door' }
  const comment = buildRecord('PinComment', { projectId, revisionId: revision.id, ...values })
  return createDrawingPhone({ revisions: [revision], 'pin-comments': [comment] })
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

const listBodies = (phone, route) => phone.api.listRequests(route).map(({ body }) => body)
const listLocalNames = (phone) => [...phone.adapters.files.contentByName.keys()]

it('refuses a DWG before storing it', async () => {
  const phone = createDrawingPhone()
  phone.adapters.documents.pickFile.mockResolvedValue({ uri: 'file:///cache/Plan.dwg', name: 'Plan.dwg' })
  await renderApp(phone, ROUTES.drawingForm, { projectId })

  await pressButton('Choose a PDF or image')

  expect(await screen.findByText(/export the sheet as a PDF/)).toBeOnTheScreen()
  expect(listLocalNames(phone)).toEqual([])
})

it('uploads a drawing that was saved offline, after a restart', async () => {
  const phone = createDrawingPhone()
  await renderApp(phone, ROUTES.drawingForm, { projectId })
  await pressButton('Choose a PDF or image')
  await screen.findByDisplayValue('Ground floor')
  phone.adapters.network.setConnected(false)
  await pressButton('Upload drawing')
  await screen.findByText('Waiting for signal')

  phone.adapters.network.setConnected(true)
  await restartApp(phone)

  await waitFor(() => expect(listBodies(phone, 'POST /revisions')).not.toEqual([]))
  const [{ id: drawingId }] = listBodies(phone, 'POST /drawings')
  const [upload] = listBodies(phone, 'POST /media')
  expect(upload).toMatchObject({ parentId: drawingId, file: 'file:///cache/Ground_floor.pdf' })
  expect(listBodies(phone, 'POST /revisions')[0]).toMatchObject({ drawingId, mediaId: upload.id })
})

async function submitFile(submitLabel) {
  await pressButton('Choose a PDF or image')
  await screen.findByRole('button', { name: 'Remove the file' })
  await pressButton(submitLabel)
}

it('names the cause of a refused upload', async () => {
  const phone = createDrawingPhone()
  phone.api.handle('POST /media', () => buildRefusal(400, 'drawing_password_protected'))
  await renderApp(phone, ROUTES.drawing, drawingParams)
  await pressButton('Upload revision')

  await submitFile('Upload revision')

  expect(await screen.findByText(/This PDF has a password/)).toBeOnTheScreen()
})

it('replaces a refused upload with the next file', async () => {
  const phone = createDrawingPhone()
  phone.api.handle('POST /media', () => buildRefusal(400, 'drawing_password_protected'))
  await renderApp(phone, ROUTES.drawing, drawingParams)
  await pressButton('Upload revision')
  await submitFile('Upload revision')
  await screen.findByText(/This PDF has a password/)
  phone.api.handle('POST /media', () => undefined)

  await pressButton('Upload another file')
  await submitFile('Upload revision')

  await waitFor(() => expect(listLocalNames(phone)).toEqual([]))
  expect(listBodies(phone, 'POST /revisions')).toHaveLength(1)
})

it('shows the refusal of a new drawing instead of its upload’s progress', async () => {
  const phone = createDrawingPhone()
  phone.api.handle('POST /drawings', () => buildRefusal(403, 'project_archived'))
  await renderApp(phone, ROUTES.drawingForm, { projectId })

  await submitFile('Upload drawing')

  expect(await screen.findByText('This file was not uploaded')).toBeOnTheScreen()
})

it('names the client’s comments before deleting their revision', async () => {
  await renderApp(createCommentPhone(), ROUTES.drawing, drawingParams)
  await screen.findByText('Move this door')
  await pressButton('More options')

  await pressButton('Delete this revision')

  expect(await screen.findByText(/1 comment from the client/)).toBeOnTheScreen()
})

it('names the cause of a failed rendering', async () => {
  const revision = buildRevision({
    pages: [],
    processingStatus: 'failed',
    failureCode: 'drawing_too_complex',
  })

  await renderApp(createDrawingPhone({ revisions: [revision] }), ROUTES.drawing, drawingParams)

  expect(await screen.findByText(/Export it flattened/)).toBeOnTheScreen()
})

it('opens the page of a comment and selects its pin', async () => {
  await renderApp(createCommentPhone(), ROUTES.drawing, drawingParams)
  const comment = await screen.findByText('Move this door')
  expect(screen.queryByRole('button', { name: 'Pin 1' })).toBeNull()

  fireEvent.press(comment)

  expect(await screen.findByRole('button', { name: 'Pin 1' })).toBeSelected()
})

it('sends an answer that was written offline', async () => {
  const phone = createCommentPhone()
  await renderApp(phone, ROUTES.drawing, drawingParams)
  await pressButton('Answer comment 1')
  phone.adapters.network.setConnected(false)
  fireEvent.changeText(await screen.findByLabelText('Your answer'), 'Done in Rev B. ')
  await pressButton('Send answer')
  await screen.findByText('Pending')

  phone.adapters.network.setConnected(true)

  await waitFor(() =>
    expect(listBodies(phone, 'PATCH /pin-comments/{id}')).toEqual([{ answer: 'Done in Rev B.' }]),
  )
})

it('releases to a ticked earlier recipient and to a typed one', async () => {
  const revision = buildRevision({ approvalStatus: 'approved', canRelease: true, itemVersion: 2 })
  const entry = buildRecord('RegisterEntry', { projectId, recipient: 'Iqbal Khan', company: 'Deccan Stone' })
  const phone = createDrawingPhone({ revisions: [revision], 'register-entries': [entry] })
  await renderApp(phone, ROUTES.releaseForm, { projectId, id: revision.id })
  fireEvent.press(await screen.findByRole('checkbox', { name: /Iqbal Khan/ }))
  fireEvent.changeText(screen.getByLabelText('Someone new'), ' Suresh Patil')

  await pressButton('Release Rev A')

  await screen.findByText('Released for construction')
  expect(listBodies(phone, 'POST /revisions/{id}/release')[0].recipients).toEqual([
    { name: 'Iqbal Khan', company: 'Deccan Stone' },
    { name: 'Suresh Patil', company: '' },
  ])
})

it('replaces the stored pages when a newer revision is released', async () => {
  const release = { releasedAt: '2027-01-09T09:00:00Z', isOnSite: true }
  const firstRevision = buildRevision(release)
  const secondRevision = buildRevision({ ...release, label: 'B', pages: [buildPage('only')] })
  const phone = createDrawingPhone({ revisions: [firstRevision] })
  await renderApp(phone, ROUTES.drawing, drawingParams)
  await screen.findByText(/It opens without signal/)

  phone.api.records.revisions = [{ ...firstRevision, isOnSite: false }, secondRevision]
  phone.adapters.network.receiveMessage({ type: 'change', resource: 'revisions', projectId })

  const expectedNames = ['preview', 'zoom'].map(
    (variant) => `downloads/${secondRevision.id}/page-0-${variant}.webp`,
  )
  await waitFor(() => expect(listLocalNames(phone)).toEqual(expectedNames))
})

it('opens the Drawings tab from an empty register', async () => {
  await renderApp(createDrawingPhone(), ROUTES.drawingRegister, { projectId })

  await pressButton('Open the drawings')

  expect(await screen.findByRole('tab', { name: 'Drawings', selected: true })).toBeOnTheScreen()
})

describe('a rename that an approval preceded', () => {
  let phone, revision

  beforeEach(async () => {
    revision = buildRevision({ approvalStatus: 'sent', itemVersion: 1 })
    const drawings = [{ ...drawing, currentRevisionId: revision.id }]
    phone = createDrawingPhone({ drawings, revisions: [revision] })
    phone.api.handle('PATCH /drawings/{id}', () => buildRefusal(409, 'item_locked'))
    await renderApp(phone, ROUTES.drawingForm, drawingParams)
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Basement')
    await pressButton('Save')
    await waitFor(() => expect(listBodies(phone, 'PATCH /drawings/{id}')).toHaveLength(1))
    revision.approvalStatus = 'approved'
  })

  it('leaves the approved title in the list', async () => {
    await restartApp(phone, ROUTES.project, { projectId, tab: 'drawings' })

    expect(await screen.findByText('Edit not applied')).toBeOnTheScreen()
    expect(screen.getByText('A-101 Ground floor')).toBeOnTheScreen()
  })

  it('is sent again after "Revise with my edit"', async () => {
    await restartApp(phone, ROUTES.drawing, drawingParams)
    await screen.findByText('Your edit, not approved')
    phone.api.handle('PATCH /drawings/{id}', () => undefined)
    phone.api.handle('POST /revisions/{id}/revise', () =>
      Object.assign(revision, { approvalStatus: 'draft' }),
    )

    await pressButton(/^Revise with/)
    await pressButton('Revise')

    expect(await screen.findByRole('heading', { name: 'A-101 Basement' })).toBeOnTheScreen()
    await waitFor(() => expect(phone.api.records.drawings[0].title).toBe('Basement'))
  })
})

it('opens the approved revision from its decision, after a newer one', async () => {
  const approvedRevision = buildRevision({ approvalStatus: 'superseded' })
  const decision = buildRecord('Decision', {
    projectId,
    itemType: 'revision',
    itemId: approvedRevision.id,
    snapshot: { label: 'A', photos: [] },
  })
  const revisions = [buildRevision({ label: 'B', pages: [buildPage('only')] }), approvedRevision]
  const phone = createDrawingPhone({ revisions, decisions: [decision] })
  await renderApp(phone, ROUTES.decision, { projectId, id: decision.id })

  await pressButton('Open Rev A')

  expect(await screen.findByText('1 / 2')).toBeOnTheScreen()
})
