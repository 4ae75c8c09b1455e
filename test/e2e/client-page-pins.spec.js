const { createStudio } = require('./client-page-studio')
const { expect, readArtwork, test: baseTest } = require('./support/fixtures')

const TOLERANCE = 0.005
// Page 2 has a mark at (0.25, 0.10) of its unrotated size, and `/Rotate 90`.
const EXPECTED_SPOT = { x: 0.9, y: 0.25 }

function createMarkedPdf() {
  const mark = '1 0 0 rg 242 262 16 16 re f'
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Count 2/Kids[3 0 R 4 0 R]>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 1000 100]>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 1000 300]/Rotate 90/Contents 5 0 R>>',
    `<</Length ${mark.length}>>stream\n${mark}\nendstream`,
  ]
  let text = '%PDF-1.4\n'
  let references = '0000000000 65535 f \n'
  objects.forEach((object, index) => {
    references += `${String(text.length).padStart(10, '0')} 00000 n \n`
    text += `${index + 1} 0 obj\n${object}\nendobj\n`
  })
  text += `xref\n0 6\n${references}trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${text.length}\n%%EOF\n`
  return { name: 'plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from(text) }
}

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

/** Returns the centre of the red mark from a screenshot, so that no geometry of the viewer is trusted. */
async function findMark(page) {
  const screenshot = await page.screenshot()
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` })
    await image.decode()
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')
    context.drawImage(image, 0, 0)
    const { data } = context.getImageData(0, 0, image.width, image.height)
    const indexes = []
    for (let index = 0; index < data.length / 4; index += 1) {
      if (data[index * 4] > 200 && data[index * 4 + 1] < 70) indexes.push(index)
    }
    const getMean = (values) =>
      (values.reduce((sum, value) => sum + value, 0) / values.length + 0.5) / devicePixelRatio
    return {
      x: getMean(indexes.map((index) => index % image.width)),
      y: getMean(indexes.map((index) => Math.floor(index / image.width))),
    }
  }, screenshot.toString('base64'))
}

async function showMarkedPage(page) {
  await page.getByRole('button', { name: 'Next' }).click()
  await expect(page.locator('[data-preview]')).toBeVisible()
}

async function sendTouches(page, frames) {
  const session = await page.context().newCDPSession(page)
  for (const [index, touchPoints] of frames.entries()) {
    await session.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

async function sendComment(page) {
  await page.getByLabel('Your comment').fill('Move this')
  await page.getByRole('dialog').getByLabel('Your name').fill('Asha')
  await page.getByRole('button', { name: 'Send comment' }).click()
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
  test(`pins the tapped spot of a rotated second page ${name}`, async ({ page, studio, revision }) => {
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
