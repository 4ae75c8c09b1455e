const { execFileSync } = require('node:child_process')
const { rmSync } = require('node:fs')
const os = require('node:os')
const path = require('node:path')
const { createOwner, createProject } = require('./support/accounts')
const { test, expect } = require('./support/fixtures')
const { getMicrophoneOptions } = require('./support/microphone')

const SPEECH_PATH = path.join(os.tmpdir(), `plinth-speech-${process.pid}.wav`)
const TRANSCRIPTION_TIMEOUT_MS = 60_000

test.use(getMicrophoneOptions(SPEECH_PATH))
test.beforeAll(() =>
  execFileSync('espeak-ng', ['-v', 'en-us', '-s', '130', '-w', SPEECH_PATH, 'the second floor is ready']),
)
test.afterAll(() => rmSync(SPEECH_PATH))

async function openForm(app, page) {
  const owner = await createOwner()
  const project = await createProject(owner)
  await app.open(owner, 'project', { projectId: project.id, tab: 'visits' })
  await page.getByRole('button', { name: 'Log visit' }).click()
  await page.getByLabel('Note', { exact: true }).fill('Slab cast.')
  return { owner, project }
}

async function recordSpeech(page) {
  await page.getByRole('button', { name: 'Record a voice note' }).click()
  await expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/)
  await page.getByRole('button', { name: 'Stop recording' }).click()
}

// The development recogniser mishears synthetic speech, so these tests accept any words.
test('a spoken voice note is appended to the typed note', async ({ app, page }) => {
  await openForm(app, page)

  await recordSpeech(page)

  await expect(page.getByLabel('Note', { exact: true })).toHaveValue(/^Slab cast\.\n\w+/, {
    timeout: TRANSCRIPTION_TIMEOUT_MS,
  })
})

test('a voice note recorded offline is transcribed after the sync, and plays', async ({ app, page }) => {
  const { owner, project } = await openForm(app, page)
  await app.setOffline(true)
  await recordSpeech(page)
  await page.getByRole('button', { name: 'Save visit' }).click()
  await page.getByRole('button', { name: 'Slab cast.' }).click()
  await expect(page.getByText('It will be transcribed when you have signal.')).toBeVisible()

  await app.setOffline(false)

  const getTranscript = async () =>
    (await owner.api.list(`/visits?projectId=${project.id}`))[0]?.voiceNotes[0]?.transcript
  await expect.poll(getTranscript, { timeout: TRANSCRIPTION_TIMEOUT_MS }).toBeTruthy()
  await expect(page.getByText(await getTranscript(), { exact: true })).toBeVisible()
  await page.getByRole('button', { name: 'Play voice note' }).click()
  await expect(page.getByRole('progressbar', { name: 'Voice note' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  )
})
