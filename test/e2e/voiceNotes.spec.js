const { execFileSync } = require('node:child_process')
const { PYTHON, SERVER_DIRECTORY } = require('../../dev/python')
const { createOwner, createProject } = require('./support/accounts')
const { test, expect } = require('./support/fixtures')
const { getMicrophoneOptions } = require('./support/microphone')

const TRANSCRIPTION_TIMEOUT_MS = 60_000
const SPEECH_SCRIPT = `
import sys
from tests.transcription.recordings import synthesise_speech
sys.stdout.buffer.write(synthesise_speech("the second floor is ready"))
`

/** Runs in the page. Chromium cannot record AAC, so each recording yields the M4A file `speechBase64`. */
function replaceMediaRecorder(speechBase64) {
  const bytes = Uint8Array.from(atob(speechBase64), (character) => character.charCodeAt(0))
  window.MediaRecorder = class {
    start() {}
    stop() {
      this.ondataavailable({ data: new Blob([bytes], { type: 'audio/mp4' }) })
    }
  }
}

test.use(getMicrophoneOptions())
test.beforeEach(async ({ page }) => {
  const speech = execFileSync(PYTHON, ['-c', SPEECH_SCRIPT], { cwd: SERVER_DIRECTORY })
  await page.addInitScript(replaceMediaRecorder, speech.toString('base64'))
})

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
  await expect(page.getByRole('timer')).not.toHaveText('0:00')
  await page.getByRole('button', { name: 'Stop recording' }).click()
}

test('the words of a spoken M4A file are appended to the typed note', async ({ app, page }) => {
  await openForm(app, page)

  await recordSpeech(page)

  await expect(page.getByLabel('Note', { exact: true })).toHaveValue(/^Slab cast\.\n.*second floor/, {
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
  await expect.poll(getTranscript, { timeout: TRANSCRIPTION_TIMEOUT_MS }).toContain('second floor')
  await expect(page.getByText(await getTranscript(), { exact: true })).toBeVisible()
  await page.getByRole('button', { name: 'Play voice note' }).click()
  await expect(page.getByRole('progressbar', { name: 'Voice note' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  )
})
