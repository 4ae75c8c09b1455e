const { createOwner, createProject } = require('../e2e/support/accounts')
const { getMicrophoneOptions } = require('../e2e/support/microphone')
const { test, expect, readArtwork } = require('./fixtures')

const NOTE = 'Island carcass fixed. Check the hob cut-out before the stone is ordered.'
const PHOTO_NAMES = ['kitchen.jpg', 'swatch-veneer.jpg', 'joinery.jpg', 'bedroom.jpg']

test.use(getMicrophoneOptions())

test('visit', async ({ app, page, t, demo, capture }) => {
  const projectId = demo.project.id
  const visits = await demo.api.list(`/visits?projectId=${projectId}`)
  await app.open(demo, 'project', { projectId, tab: 'visits' })
  const { id, note } = visits.find(({ verified, photos }) => verified && photos.length > 1)
  await page.getByRole('button', { name: note }).click()
  await expect(page.getByRole('button', { name: t('common.sharePdf') })).toBeVisible()
  await capture('visit-from-list')

  await app.goTo('visit', { projectId, id })
  await expect(page.getByText(t('visits.verified'))).toBeVisible()
  await capture('visit-verified')

  await app.goTo('visit', { projectId, id: visits.find(({ verified }) => !verified).id })
  await expect(page.getByText(t('visits.unverified'))).toBeVisible()
  await capture('visit-unverified')

  await app.goTo('visit-form', { projectId, id })
  await expect(page.getByText(t('errors.verified_date_fixed'))).toBeVisible()
  await capture('visit-edit')

  // Offline from here, so that the demo studio stays as it is.
  await app.goTo('visit', { projectId, id })
  await expect(page.getByText(t('visits.shownHint'))).toBeVisible()
  await app.setOffline(true)
  await page.getByRole('switch', { name: t('visits.showToClient') }).click()
  await page.getByText(t('visits.hidingHint')).scrollIntoViewIfNeeded()
  await capture('visit-hiding')
})

test('new visit', async ({ app, page, t, demo, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name }).last().click()
  await app.open(demo, 'project', { projectId: demo.project.id, tab: 'visits' })
  await pressButton(t('navigation.logVisit'))
  await app.chooseFiles(t('photos.library'), PHOTO_NAMES.map(readArtwork))
  await page.getByLabel(t('visits.note'), { exact: true }).fill(NOTE)
  await expect(page.getByLabel(t('photos.remove', { number: PHOTO_NAMES.length }))).toBeVisible()
  await capture('visit-form')

  await pressButton(t('visits.changeProject'))
  await capture('visit-form-projects')
  await page.getByRole('radio', { name: demo.project.name }).click()

  // Offline from here, so that the demo studio stays as it is.
  await app.setOffline(true)
  await pressButton(t('voiceNotes.record'))
  await expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/)
  await capture('visit-form-recording')

  await pressButton(t('voiceNotes.stop'))
  await page.getByText(t('voiceNotes.waitingForSignal')).scrollIntoViewIfNeeded()
  await capture('visit-form-voice-note')

  await pressButton(t('visits.save'))
  await pressButton(NOTE)
  await page.getByText(t('visits.notCheckedTitle')).scrollIntoViewIfNeeded()
  await capture('visit-pending')
})

test('visit without a project or a pin', async ({ app, page, t, capture }) => {
  const owner = await createOwner()
  await app.open(owner, 'visit-form')
  await expect(page.getByText(t('visits.noProjectTitle'))).toBeVisible()
  await capture('visit-form-no-project')

  await createProject(owner, { pinLat: null, pinLng: null })
  await expect(page.getByText(t('visits.noPinHint'))).toBeVisible()
  await capture('visit-form-no-pin')
})

test('transcribed and failed voice notes', async ({ app, page, t, capture }) => {
  const owner = await createOwner()
  const projectId = (await createProject(owner)).id
  const visit = await owner.api.post('/visits', { projectId, date: '2026-01-09', note: 'Slab cast.' })
  const voiceNotes = [
    { id: 'ready', status: 'ready', durationSeconds: 14, transcript: NOTE },
    { id: 'failed', status: 'failed', durationSeconds: 6, failureCode: 'no_speech' },
  ]
  const json = { results: [{ ...visit, voiceNotes }], next: null }
  await page.route('**/visits?*', async (route) => route.fulfill({ response: await route.fetch(), json }))
  await app.open(owner, 'visit', { projectId, id: visit.id })
  await expect(page.getByText(t('errors.no_speech'))).toBeVisible()
  await capture('visit-voice-notes')
})
