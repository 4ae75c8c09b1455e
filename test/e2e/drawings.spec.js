const { createStudio } = require('./client-page-studio')
const { test, expect, readArtwork } = require('./support/fixtures')
const {
  EXPECTED_SPOT,
  TOLERANCE,
  createMarkedPdf,
  findMark,
  sendComment,
  sendTouches,
} = require('./support/pins')

const PLAN = readArtwork('ground-floor-plan-a.pdf')

test.use({ deviceScaleFactor: 2, hasTouch: true })

const getButton = (page, name) => page.getByRole('button', { name, exact: true })

/** Returns a studio whose client has been sent `file`, and the route `params` of its drawing. */
async function createSentDrawing(file) {
  const studio = await createStudio()
  const drawing = await studio.create('drawings', { number: 'AR/GF/01', title: 'Ground floor' })
  const revision = await studio.sendRevision(drawing, file)
  return { studio, revision, params: { projectId: studio.project.id, id: drawing.id } }
}

/** Returns the page image's width, and the distance of the pin's tip from the red mark as a fraction of the image. */
async function measurePin(page) {
  const mark = await findMark(page, { style: '[aria-label="Pin 1"] { visibility: hidden }' })
  const pin = await getButton(page, 'Pin 1').locator('> div').boundingBox()
  const image = await page.getByRole('img', { name: 'Drawing, page 2 of 2' }).boundingBox()
  const errors = [(pin.x - mark.x) / image.width, (pin.y + pin.height - mark.y) / image.height]
  return { mark, imageWidth: image.width, pinWidth: pin.width, error: Math.max(...errors.map(Math.abs)) }
}

test('a client’s comment appears as a pin, and as one unread event', async ({ app, page, clientPage }) => {
  const { studio, revision, params } = await createSentDrawing(PLAN)
  await app.open(studio.owner, 'drawing', params)
  await expect(page.getByText('Waiting for the client')).toBeVisible()

  await clientPage.goto(revision.url)
  await clientPage.getByRole('application').click()
  await sendComment(clientPage)

  await expect(getButton(page, 'Pin 1')).toBeVisible()
  await expect(page.getByRole('button', { name: /^1 Move this/ })).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible()
})

test('uploading revision B refuses the client’s approval of A', async ({ app, page, clientPage }) => {
  const { studio, revision, params } = await createSentDrawing(PLAN)
  await clientPage.goto(revision.url)
  await app.open(studio.owner, 'drawing', params)
  await getButton(page, 'More options').click()
  await getButton(page, 'Upload revision').click()
  // The closing menu has a button with the same name as the form's.
  await expect(page.getByRole('dialog')).toBeHidden()
  await app.chooseFiles('Choose a PDF or image', readArtwork('ground-floor-plan-b.pdf'))
  await expect(page.getByText('ground-floor-plan-b.pdf')).toBeVisible()
  await getButton(page, 'Upload revision').click()
  await expect(page.getByRole('radio', { name: 'Rev B' })).toBeChecked()

  await clientPage.getByRole('button', { name: 'Approve' }).first().click()
  await clientPage.getByRole('dialog').getByLabel('Your name').fill('Asha')
  await clientPage.getByRole('button', { name: 'Yes, approve' }).click()

  await expect(clientPage.getByRole('dialog').getByText('A newer version exists')).toBeVisible()
  expect(await studio.list('decisions')).toEqual([])
})

test('shows a pin where the client tapped a rotated second page, at any zoom', async ({
  app,
  page,
  clientPage,
}) => {
  const { studio, revision, params } = await createSentDrawing(createMarkedPdf())
  await clientPage.goto(revision.url)
  await clientPage.getByRole('button', { name: 'Next' }).click()
  await expect(clientPage.locator('[data-preview]')).toBeVisible()
  const tappedSpot = await findMark(clientPage)
  await clientPage.touchscreen.tap(tappedSpot.x, tappedSpot.y)
  await sendComment(clientPage)
  await expect(clientPage.locator('[data-pins] .pin')).toHaveText('1')
  const [comment] = await studio.list('pin-comments')
  expect(Math.hypot(comment.x - EXPECTED_SPOT.x, comment.y - EXPECTED_SPOT.y)).toBeLessThan(TOLERANCE)

  await app.open(studio.owner, 'drawing-viewer', { ...params, id: revision.id })
  await getButton(page, 'Next page').click()
  await expect.poll(async () => (await measurePin(page)).error).toBeLessThan(TOLERANCE)
  const fitted = await measurePin(page)

  const { x, y } = fitted.mark
  const pinchFrames = [50, 60, 80, 110, 140].map((offset) => [
    { x, y: y - offset },
    { x, y: y + offset },
  ])
  const zoomSteps = [
    () => sendTouches(page, pinchFrames),
    () =>
      sendTouches(
        page,
        [0, 20, 40, 60].map((offset) => [{ x: 150 - offset, y: 500 + offset }]),
      ),
    async () => {
      await page.mouse.dblclick(100, 500)
      await expect(getButton(page, 'Zoom out')).toBeDisabled()
      await page.mouse.dblclick(x - 10, y + 10)
    },
  ]
  for (const zoomStep of zoomSteps) {
    await zoomStep()
    await expect(async () => {
      const zoomed = await measurePin(page)
      expect(zoomed.imageWidth).toBeGreaterThan(fitted.imageWidth * 1.5)
      expect(zoomed.pinWidth).toBeCloseTo(fitted.pinWidth)
      expect(zoomed.error).toBeLessThan(TOLERANCE)
    }).toPass({ timeout: 20_000 })
  }
})

test('opens a released drawing offline after a restart', async ({ app, page }) => {
  const { studio, revision, params } = await createSentDrawing(createMarkedPdf())
  await studio.respondAsClient(revision)
  await app.open(studio.owner, 'drawing', params)
  await getButton(page, 'Release for construction').click()
  await page.getByLabel('Recipient’s name').fill('Suresh Patil')
  await getButton(page, 'Release Rev A').click()
  const download = page.waitForEvent('download')
  await getButton(page.getByRole('dialog'), 'Share the original file').click()
  expect((await download).suggestedFilename()).toBe('AR-GF-01 Ground floor Rev A.pdf')
  await expect(page.getByText('It opens without signal.')).toBeVisible()
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Suresh Patil'))

  await app.setOffline(true)
  await app.goTo('drawing', params)
  await getButton(page, 'Next page').click()

  await expect.poll(async () => (await findMark(page)).x).toBeGreaterThan(0)
  await expect(page.getByRole('radio', { name: 'Rev A · On site' })).toBeChecked()
})

test('scrolls to the comment of a tapped pin', async ({ app, page }) => {
  const { studio, revision, params } = await createSentDrawing(PLAN)
  for (let number = 1; number <= 8; number += 1) {
    const values = { pageIndex: 0, x: number / 10, y: 0.5, text: `Comment ${number}`, responderName: 'Asha' }
    await studio.post(`c/${studio.project.clientToken}/pin-comments`, { revisionId: revision.id, ...values })
  }
  await app.open(studio.owner, 'drawing', params)
  const comment = page.getByRole('button', { name: /^8 Comment 8/ })
  await expect(getButton(page, 'Pin 8')).toBeVisible()
  await expect(comment).not.toBeInViewport()

  await getButton(page, 'Pin 8').tap()

  await expect(comment).toBeInViewport()
  await expect(comment).toHaveAttribute('aria-selected', 'true')
})
