const { createStudio } = require('./client-page-studio')
const { expect, readArtwork, test: baseTest } = require('./support/fixtures')
const {
  EXPECTED_SPOT,
  TOLERANCE,
  createMarkedPdf,
  findMark,
  sendComment,
  sendTouches,
} = require('./support/pins')

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern
  studio: async ({}, use) => use(await createStudio()),
  revision: async ({ page, studio }, use) => {
    const revision = await studio.sendRevision(
      await studio.create('drawings', { title: 'Plan' }),
      createMarkedPdf(),
    )
    await page.goto(revision.url)
    await use(revision)
  },
})
test.use({ deviceScaleFactor: 2, hasTouch: true })

async function showMarkedPage(page) {
  await page.getByRole('button', { name: 'Next' }).click()
  await expect(page.locator('[data-preview]')).toBeVisible()
}

const ZOOM_BY_NAME = {
  'without zoom': async () => {},
  'after zooming with the wheel': async (page, { x, y }) => {
    await page.mouse.move(x, y)
    await page.mouse.wheel(0, -700)
    await expect(page.locator('[data-zoom-image]')).toBeVisible()
  },
  'after a pinch and a drag': async (page, { x, y }) => {
    await sendTouches(
      page,
      [10, 25, 50].map((offset) => [
        { x: x - offset, y },
        { x: x + offset, y },
      ]),
    )
    await sendTouches(
      page,
      [0, 30, 60].map((offset) => [{ x, y: y + offset }]),
    )
    await expect(page.locator('[data-zoom-image]')).toBeVisible()
  },
}

for (const [name, zoom] of Object.entries(ZOOM_BY_NAME)) {
  test(`pins the tapped position of a rotated second page ${name}`, async ({ page, studio, revision }) => {
    await showMarkedPage(page)
    await zoom(page, await findMark(page))
    const mark = await findMark(page)
    const canvasBefore = await page.locator('#drawing .canvas').boundingBox()

    await page.touchscreen.tap(mark.x, mark.y)
    await sendComment(page)

    const pin = page.locator('[data-pins] .pin')
    await expect(pin).toHaveText('1')
    const [comment] = await studio.list('pin-comments')
    const [pinBox, canvas] = [await pin.boundingBox(), await page.locator('#drawing .canvas').boundingBox()]
    const errors = [
      comment.x - EXPECTED_SPOT.x,
      comment.y - EXPECTED_SPOT.y,
      (pinBox.x - canvas.x - (mark.x - canvasBefore.x)) / canvas.width,
      (pinBox.y + pinBox.height - canvas.y - (mark.y - canvasBefore.y)) / canvas.height,
    ]
    expect(comment).toMatchObject({ revisionId: revision.id, pageIndex: 1 })
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(TOLERANCE)
  })
}

test('pins a comment with a photo by keyboard', async ({ page, studio, revision }) => {
  await page.getByRole('application').press('ArrowRight')
  await page.keyboard.press('Enter')
  await page.locator('#pin-dialog [type="file"]').setInputFiles(readArtwork('swatch-brass.jpg'))

  await sendComment(page)

  await expect(page.getByText('From Asha')).toBeVisible()
  expect(await studio.list('pin-comments')).toMatchObject([{ revisionId: revision.id, x: 0.52, y: 0.5 }])
})

test('shows a pin only on its page, which its comment opens', async ({ page, studio, revision }) => {
  const values = { revisionId: revision.id, pageIndex: 1, text: 'Move this', responderName: 'Asha' }
  await studio.post(`c/${studio.project.clientToken}/pin-comments`, { ...values, ...EXPECTED_SPOT })
  await page.reload()
  await expect(page.locator('[data-pins] .pin')).toHaveCount(0)

  await page.getByText('Move this').click()

  await expect(page.locator('[data-pins] .pin.selected')).toHaveText('1')
})

test('refuses a pin on a replaced revision, and links to the newer one', async ({
  page,
  studio,
  revision,
}) => {
  await studio.sendRevision({ id: revision.drawingId }, createMarkedPdf())
  await page.getByRole('application').tap()

  await sendComment(page)

  await expect(page.getByText('A newer version exists')).toBeVisible()
  await page.getByRole('link', { name: 'Open revision B' }).click()
  await expect(page.getByRole('heading', { level: 1 })).toContainText('Revision B')
})
