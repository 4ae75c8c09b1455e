const { createStudio } = require('../e2e/client-page-studio')
const { createOwner, createProject } = require('../e2e/support/accounts')
const { test, expect, readArtwork } = require('./fixtures')

async function openDemoDrawing(app, demo, number) {
  const projectId = demo.project.id
  const drawing = (await demo.api.list(`/drawings?projectId=${projectId}`)).find(
    (each) => each.number === number,
  )
  await app.open(demo, 'drawing', { projectId, id: drawing.id })
}

const getButton = (page, name) => page.getByRole('button', { name, exact: true })

test('drawings and register', async ({ app, page, demo, t, capture }) => {
  await app.open(demo, 'project', { projectId: demo.project.id, tab: 'drawings' })
  await expect(page.getByText('A-101 Ground floor', { exact: true })).toBeVisible()
  await capture('drawings')

  await getButton(page, t('register.open')).click()
  await expect(page.getByText('Iqbal Khan')).toBeVisible()
  await capture('drawing-register')

  await getButton(page, t('register.issueRevision', { label: 'B' })).click()
  await page.getByRole('checkbox', { name: 'Iqbal Khan' }).click()
  await capture('drawing-release')
})

test('drawing with comments', async ({ app, page, demo, t, capture }) => {
  await openDemoDrawing(app, demo, 'A-101')
  await expect(getButton(page, t('drawings.pin', { number: 1 }))).toBeVisible()
  await capture('drawing')

  await page.getByText('Can this door open outwards?').click()
  await capture('drawing-comment')

  await getButton(page, t('drawings.fullScreen')).click()
  await getButton(page, t('drawings.pin', { number: 2 }))
    .last()
    .click()
  await capture('drawing-full-screen')

  await getButton(page, t('drawings.answerComment', { number: 2 }))
    .last()
    .click()
  await capture('drawing-answer')
})

test('released drawing', async ({ app, page, demo, t, capture }) => {
  await openDemoDrawing(app, demo, 'I-301')
  await page.getByText(t('drawings.stored')).scrollIntoViewIfNeeded()
  await capture('drawing-released')

  await getButton(page, t('common.more')).click()
  await capture('drawing-menu')

  await getButton(page, t('drawings.rename')).click()
  await capture('drawing-rename-locked')
})

test('drawing upload', async ({ app, page, t, capture }) => {
  const owner = await createOwner()
  await app.open(owner, 'project', { projectId: (await createProject(owner)).id, tab: 'drawings' })
  await expect(page.getByText(t('drawings.emptyTitle'))).toBeVisible()
  await capture('drawings-empty')

  const plan = readArtwork('ground-floor-plan-a.pdf')
  await getButton(page, t('drawings.add')).click()
  await app.chooseFiles(t('drawings.chooseFile'), { ...plan, name: 'Plan.dwg' })
  await expect(page.getByText(t('errors.drawing_dwg'))).toBeVisible()
  await capture('drawing-form-dwg')

  const truncatedPlan = { ...plan, name: 'A-101 Ground floor.pdf', buffer: plan.buffer.subarray(0, 900) }
  await app.chooseFiles(t('drawings.chooseFile'), truncatedPlan)
  await expect(page.getByText(truncatedPlan.name)).toBeVisible()
  await capture('drawing-form')

  await app.setOffline(true)
  await getButton(page, t('drawings.upload')).click()
  await expect(page.getByText(t('drawings.waitingTitle'))).toBeVisible()
  await capture('drawing-pending')

  await app.setOffline(false)
  await expect(page.getByText(t('errors.drawing_damaged'))).toBeVisible()
  await capture('drawing-refused')

  await getButton(page, t('drawings.uploadAnother')).click()
  await capture('drawing-revision-form')
})

test('a drawing without a file, and a rename that an approval preceded', async ({
  app,
  page,
  t,
  capture,
}) => {
  const studio = await createStudio()
  const projectId = studio.project.id
  const drawing = await studio.create('drawings', { number: 'A-101', title: 'Ground floor' })
  await app.open(studio.owner, 'drawing-register', { projectId })
  await expect(page.getByText(t('register.emptyTitle'))).toBeVisible()
  await capture('drawing-register-empty')

  await app.goTo('drawing', { projectId, id: drawing.id })
  await expect(page.getByText(t('drawings.noFile'))).toBeVisible()
  await capture('drawing-no-file')

  const revision = await studio.sendRevision(drawing, readArtwork('ground-floor-plan-a.pdf'))
  await expect(getButton(page, t('approvals.remind'))).toBeVisible()
  await getButton(page, t('common.more')).click()
  await getButton(page, t('drawings.rename')).click()
  await page.getByLabel(t('drawings.title'), { exact: true }).fill('Ground floor plan')
  await app.setOffline(true)
  await getButton(page, t('common.save')).click()
  await studio.respondAsClient(revision)
  await app.setOffline(false)
  await expect(page.getByText(t('lists.approvedBeforeEdit'))).toBeVisible()
  await capture('drawing-unapplied-edit')
})

test('photo viewer', async ({ app, page, demo, t, capture }) => {
  const projectId = demo.project.id
  const visit = (await demo.api.list(`/visits?projectId=${projectId}`)).find(
    ({ photos }) => photos.length > 2,
  )
  const count = visit.photos.length
  await app.open(demo, 'visit', { projectId, id: visit.id })
  await getButton(page, t('photos.position', { number: 2, count })).click()
  await getButton(page, t('photoViewer.next')).click()
  await expect(page.getByRole('heading', { name: t('photos.position', { number: 3, count }) })).toBeVisible()
  await capture('photo-viewer')
})
