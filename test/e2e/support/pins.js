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

/** Returns the centre of the red mark from a screenshot, so that no geometry of the viewer is trusted. */
async function findMark(page, screenshotOptions) {
  const screenshot = await page.screenshot(screenshotOptions)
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

module.exports = { EXPECTED_SPOT, TOLERANCE, createMarkedPdf, findMark, sendComment, sendTouches }
