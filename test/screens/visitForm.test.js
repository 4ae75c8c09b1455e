import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { buildMe, createPhone, renderApp, restartApp } from '../renderApp'
import { installFakeTimers } from '../services/outboxHarness'
import {
  buildProject,
  buildVisit,
  openVisitForm,
  pressButton,
  project,
  saveVisit,
  typeNote,
  waitForBody,
  waitForFormToClose,
} from './visitHarness'

afterEach(() => jest.useRealTimers())

describe('location', () => {
  it('sends the visit without a fix after 15 seconds if the request never resolves', async () => {
    installFakeTimers()
    const phone = await openVisitForm()
    phone.adapters.location.getFix.mockReturnValue(new Promise(() => {}))
    await saveVisit()
    expect(phone.api.listRequests('POST /visits')).toEqual([])

    await jest.advanceTimersByTimeAsync(15_000)

    expect(await waitForBody(phone, 'POST /visits')).not.toHaveProperty('lat')
  })

  it('does not count the permission prompt against the timeout', async () => {
    installFakeTimers()
    const phone = await openVisitForm()
    const grantSlowly = () => new Promise((resolve) => setTimeout(resolve, 20_000, true))
    phone.adapters.location.requestPermission.mockImplementation(grantSlowly)
    await saveVisit()

    await jest.advanceTimersByTimeAsync(20_000)

    expect(await waitForBody(phone, 'POST /visits')).toMatchObject({ lat: 18.559, accuracyM: 20 })
  })

  it('sends the visit without a fix if location services are off', async () => {
    const phone = await openVisitForm()
    phone.adapters.location.getFix.mockRejectedValue(new Error('Location services are disabled.'))

    await saveVisit()

    expect(await waitForBody(phone, 'POST /visits')).not.toHaveProperty('lat')
  })
})

describe('date', () => {
  it('defaults to 10 January at 00:30 in Kolkata', async () => {
    installFakeTimers().setSystemTime(new Date('2027-01-10T00:30:00+05:30'))
    const phone = await openVisitForm()

    await saveVisit()

    expect((await waitForBody(phone, 'POST /visits')).date).toBe('2027-01-10')
  })

  it('shows and sends 10 January when that is picked in São Paulo', async () => {
    installFakeTimers().setSystemTime(new Date('2027-01-12T23:30:00-03:00'))
    const me = buildMe({ studio: { ...buildMe().studio, timeZone: 'America/Sao_Paulo' } })
    const phone = createPhone({ me, records: { projects: [project] } })
    await renderApp(phone, ROUTES.visitForm)
    await pressButton('Date: Today, 12 January')

    fireEvent(await screen.findByTestId('date-picker'), 'change', '2027-01-10')

    expect(await screen.findByText('Sun, 10 January')).toBeOnTheScreen()
    await saveVisit()
    expect((await waitForBody(phone, 'POST /visits')).date).toBe('2027-01-10')
  })

  it('keeps the date of a draft that is restored on a later day', async () => {
    installFakeTimers().setSystemTime(new Date('2027-01-10T12:00:00+05:30'))
    const phone = await openVisitForm()
    await typeNote('Slab cast')
    jest.setSystemTime(new Date('2027-01-12T12:00:00+05:30'))
    await restartApp(phone, ROUTES.visitForm)

    await saveVisit()

    expect(await waitForBody(phone, 'POST /visits')).toMatchObject({ note: 'Slab cast', date: '2027-01-10' })
  })
})

describe('project', () => {
  const loft = buildProject({ name: 'Loft', updatedAt: '2026-01-01T00:00:00Z' })

  it('preselects the project of the last visit', async () => {
    const phone = await openVisitForm({ projects: [project, loft], params: { projectId: loft.id } })
    await saveVisit()

    await restartApp(phone, ROUTES.visitForm)

    expect(await screen.findByRole('button', { name: 'Loft' })).toBeOnTheScreen()
  })

  it("does not open one project's draft for another project", async () => {
    const phone = await openVisitForm({ projects: [project, loft], params: { projectId: loft.id } })
    await typeNote('Loft stair')

    await restartApp(phone, ROUTES.visitForm, { projectId: project.id })

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('')
  })

  it('offers to create a project when none is writable', async () => {
    await openVisitForm({
      projects: [buildProject({ status: 'archived', readOnlyReason: 'project_archived' })],
    })

    expect(await screen.findByRole('button', { name: 'Create a project' })).toBeOnTheScreen()
  })
})

describe('photos', () => {
  it('returns the note and photo to their draft after the process is terminated behind the camera', async () => {
    const phone = await openVisitForm()
    const { takePhoto, getInterruptedPhotos } = phone.adapters.photos
    takePhoto.mockReturnValue(new Promise(() => {}))
    await typeNote('Lintel cracked')
    await pressButton('Camera')
    await waitFor(() => expect(takePhoto).toHaveBeenCalled())
    getInterruptedPhotos.mockResolvedValue(['file:///cache/lintel.jpg'])

    await restartApp(phone)

    expect(await screen.findByText('Photos · 1 of 20')).toBeOnTheScreen()
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lintel cracked')
  })

  it('keeps a photo that is still importing when the form closes', async () => {
    const phone = await openVisitForm()
    let finishResize
    phone.adapters.photos.resizePhoto.mockReturnValue(new Promise((resolve) => (finishResize = resolve)))
    await pressButton('Camera')
    await screen.findByText('Photos · 1 of 20')
    await pressButton('Close')
    await waitForFormToClose()

    finishResize('file:///cache/resized.jpg')
    await waitFor(() => expect(phone.adapters.files.contentByName.size).toBe(1))
    await restartApp(phone, ROUTES.visitForm)

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen()
  })

  it('resizes a photo to 2,048 pixels at quality 0.75', async () => {
    const phone = await openVisitForm()

    await pressButton('Camera')

    await screen.findByRole('button', { name: 'Remove photo 1' })
    expect(phone.adapters.photos.resizePhoto).toHaveBeenCalledWith('file:///cache/camera.jpg', {
      longEdge: 2048,
      quality: 0.75,
    })
  })

  it('includes a photo that is still being resized when Save is pressed', async () => {
    const phone = await openVisitForm()
    let finishResize
    phone.adapters.photos.resizePhoto.mockReturnValue(new Promise((resolve) => (finishResize = resolve)))
    await pressButton('Camera')
    await waitFor(() => expect(phone.adapters.photos.resizePhoto).toHaveBeenCalled())

    await pressButton('Save visit')
    finishResize('file:///cache/resized.jpg')

    expect(await waitForBody(phone, 'POST /media')).toMatchObject({ file: 'file:///cache/resized.jpg' })
  })

  it("keeps a client's photo when its removal is cancelled", async () => {
    const visit = buildVisit({ photos: [buildRecord('Photo', { uploadedBy: 'client', status: 'ready' })] })
    const phone = createPhone({ records: { projects: [project], visits: [visit] } })
    await renderApp(phone, ROUTES.visitForm, { projectId: project.id, id: visit.id })
    await pressButton('Remove photo 1')
    await screen.findByText(/Your client added it/)

    await pressButton('Cancel')

    expect(await screen.findByText('From client')).toBeOnTheScreen()
  })

  it('deletes the file of a new photo once its removal is confirmed', async () => {
    const phone = await openVisitForm()
    await pressButton('Camera')
    await pressButton('Remove photo 1')

    await pressButton('Remove')

    expect(await screen.findByText('Photos · 0 of 20')).toBeOnTheScreen()
    expect(phone.adapters.files.contentByName.size).toBe(0)
  })
})

it('sends only the changed fields of an edit', async () => {
  const visit = buildVisit({ note: 'Slab' })
  const phone = createPhone({ records: { projects: [project], visits: [visit] } })
  await renderApp(phone, ROUTES.visitForm, { projectId: project.id, id: visit.id })
  await typeNote('Slab cast')

  await saveVisit()

  expect(await waitForBody(phone, 'PATCH /visits/{id}')).toEqual({ note: 'Slab cast' })
})
