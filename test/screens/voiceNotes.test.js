import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { ROUTES } from '../../src/navigation/routeNames'
import { buildRecord } from '../fakes/openapi'
import { buildMe, createPhone, renderApp, restartApp } from '../renderApp'
import { pressButton, project } from './visitHarness'

const findPlayButton = () => screen.findByRole('button', { name: 'Play voice note' })

/** `result` holds the fields that the server returns for a posted recording. */
async function openForm({ me, result = { status: 'processing' } } = {}) {
  const phone = createPhone({ me, records: { projects: [project] } })
  phone.api.handle('POST /transcribe', ({ body: { id, projectId, visitId = null } }) =>
    buildRecord('VoiceNote', { id, projectId, visitId, ...result }),
  )
  await renderApp(phone, ROUTES.visitForm)
  return phone
}

async function startRecording() {
  await pressButton('Record a voice note')
  await screen.findByText('Recording')
}

async function openVisit(voiceNoteValues) {
  const voiceNote = buildRecord('VoiceNote', { durationSeconds: 8, ...voiceNoteValues })
  const visit = buildRecord('Visit', { projectId: project.id, voiceNotes: [voiceNote] })
  const phone = createPhone({ records: { projects: [project], visits: [visit], 'voice-notes': [voiceNote] } })
  await renderApp(phone, ROUTES.visit, { projectId: project.id, id: visit.id })
  return phone
}

afterEach(() => jest.useRealTimers())

it('replaces a recording by its transcript, after what was typed', async () => {
  const { api } = await openForm({ result: { status: 'ready', transcript: 'Check the hob cut-out.' } })
  await startRecording()
  fireEvent.changeText(screen.getByLabelText('Note'), 'Island fixed.')

  await pressButton('Stop recording')

  await waitFor(() => expect(api.listRequests('DELETE /voice-notes/{id}')).toHaveLength(1))
  expect(screen.getByLabelText('Note').props.value).toBe('Island fixed.\nCheck the hob cut-out.')
})

it('attaches a recording that is still being transcribed under the id that the form posted', async () => {
  const { api } = await openForm()
  await startRecording()
  await pressButton('Stop recording')
  await waitFor(() => expect(api.listRequests('POST /transcribe')).toHaveLength(1))
  const { id } = api.listRequests('POST /transcribe')[0].body

  await pressButton('Save visit')

  await waitFor(() => expect(api.listRequests('POST /transcribe').at(-1).body.visitId).toBeDefined())
  expect(api.listRequests('POST /transcribe').at(-1).body).toMatchObject({
    id,
    visitId: api.records.visits[0].id,
  })
})

it('uploads, after a restart, a recording that was running at an offline save', async () => {
  const phone = await openForm()
  await startRecording()
  phone.adapters.network.setConnected(false)
  await pressButton('Save visit')
  await screen.findByText('Saved on this phone. It will upload when you have signal.')

  screen.unmount()
  phone.api.isOnline = true
  await renderApp(phone)

  await waitFor(() => expect(phone.api.listRequests('POST /transcribe')).toHaveLength(1))
  expect(phone.api.listRequests('POST /transcribe')[0].body.visitId).toBe(phone.api.records.visits[0].id)
})

it('stores a visit and its recording in one write', async () => {
  const phone = await openForm()
  await startRecording()
  phone.adapters.network.setConnected(false)
  const multiSet = jest.spyOn(phone.adapters.storage, 'multiSet')

  await pressButton('Save visit')

  await screen.findByText('Saved on this phone. It will upload when you have signal.')
  const [rows] = multiSet.mock.calls.find(([[[key]]]) => key.startsWith('outbox:'))
  expect(rows.map(([, json]) => JSON.parse(json).operation.resource)).toEqual(['visits', 'voice-notes'])
})

it('stops recording after 600 seconds', async () => {
  const phone = await openForm()
  // The meter's interval stays real, or it would render 6,000 times.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setInterval', 'clearInterval'],
  })
  await startRecording()

  jest.advanceTimersByTime(600_000)

  expect(await screen.findByText('Voice note · 10:00')).toBeOnTheScreen()
  expect(phone.adapters.files.contentByName.size).toBe(1)
})

it('stops recording when the app moves to the background', async () => {
  await openForm()
  AppState.addEventListener.mockClear()
  await startRecording()
  await waitFor(() => expect(AppState.addEventListener).toHaveBeenCalled())

  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'))

  expect(await findPlayButton()).toBeOnTheScreen()
})

it('keeps a running recording in the draft when the form closes', async () => {
  const phone = await openForm()
  await startRecording()

  await pressButton('Close')

  await waitFor(() => expect(phone.adapters.files.contentByName.size).toBe(1))
  await restartApp(phone, ROUTES.visitForm)
  expect(await findPlayButton()).toBeOnTheScreen()
})

it('offers an upgrade on a plan without voice notes', async () => {
  await openForm({ me: buildMe({ plan: buildRecord('Plan', { name: 'pro' }) }) })

  await pressButton('Record a voice note')

  expect(await screen.findByText('Voice notes come with Studio and Firm.')).toBeOnTheScreen()
})

it('offers Settings when the microphone permission is denied', async () => {
  const phone = await openForm()
  phone.adapters.audio.requestPermission.mockResolvedValue(false)

  await pressButton('Record a voice note')

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
})

it('plays a downloaded copy of a voice note', async () => {
  const { adapters } = await openVisit({ status: 'ready', transcript: 'Slab cast.' })

  await pressButton('Play voice note')

  await waitFor(() => expect(adapters.audio.startPlayback).toHaveBeenCalled())
  expect(adapters.audio.startPlayback.mock.calls[0][0]).toMatch(/^file:\/\/\/documents\/downloads\//)
})

it('retries a failed transcription', async () => {
  const { api } = await openVisit({ status: 'failed', failureCode: 'transcription_failed' })

  await pressButton('Retry')

  await waitFor(() => expect(api.listRequests('POST /voice-notes/{id}/retry')).toHaveLength(1))
})
