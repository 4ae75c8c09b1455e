const { randomUUID } = require('node:crypto')
const { translations } = require('../../src/locales')
const { REPORT_TYPES } = require('../../src/reports')
const { createOwner, createProject } = require('./support/accounts')
const { test, expect, readArtwork } = require('./support/fixtures')
const { captureSharedDocument, printPdf, readPages } = require('./support/pdf')
const { TYPED_NAME, renderSample } = require('./support/reportSamples')

const HEADER_BY_TYPE = {
  project: /Date Site notes/,
  feeStatement: /Fee stage (Due|Payment method) Amount/,
  drawingRegister: /Drawing number Title|Date Drawing Issued to/,
  extraWork: /Decision Who decided/,
  contractorSheet: /Code Item Location/,
  snagList: /No\. Snag · .+ Before After/s,
}

const listRowIndexes = (text, marker) =>
  [...text.matchAll(new RegExp(`${marker}(\\d+)`, 'g'))].map(([, index]) => Number(index))

/** Returns a JPEG of random pixels, which compresses worse than any photo. */
async function createNoisePhoto(page) {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 720 })
    const image = new ImageData(canvas.width, canvas.height)
    image.data.forEach((_, index) => (image.data[index] = index % 4 === 3 ? 255 : Math.random() * 256))
    canvas.getContext('2d').putImageData(image, 0, 0)
    return canvas.toDataURL('image/jpeg')
  })
  return { name: 'noise.jpg', buffer: Buffer.from(dataUri.split(',')[1], 'base64') }
}

test('prints each empty document on one page, with no unresolved value', async ({ page }) => {
  for (const type of REPORT_TYPES) {
    const pages = readPages(await printPdf(page, renderSample(type, { language: 'en', rowCount: 0 })))

    expect(pages, type).toHaveLength(1)
    expect(pages[0], type).toContain(translations.en.reports.titles[type])
    expect(pages[0], type).not.toMatch(/undefined|NaN|Invalid|[a-z]\.[a-z]+\.[a-z]/)
  }
})

test('prints 200 rows unsplit, with the table header on each page', async ({ page }) => {
  for (const type of [...Object.keys(HEADER_BY_TYPE), 'approvalRecord']) {
    const pages = readPages(await printPdf(page, renderSample(type, { language: 'en', rowCount: 200 })))

    expect(new Set(listRowIndexes(pages.join(), 'Start')).size, type).toBe(200)
    for (const text of pages.filter((each) => /(Start|End)\d/.test(each))) {
      expect(listRowIndexes(text, 'End'), type).toEqual(listRowIndexes(text, 'Start'))
      expect(text, type).toMatch(HEADER_BY_TYPE[type] ?? /Extra work · Pantry shelving/)
    }
  }
})

test('names the project, as typed, on every page', async ({ page }) => {
  const projectName = `D'Souza & "Sons" \\ </style>`
  const html = renderSample('contractorSheet', { language: 'en', rowCount: 40, projectName })

  const pages = readPages(await printPdf(page, html))

  expect(pages.length).toBeGreaterThan(1)
  for (const text of pages) expect(text).toContain(`Contractor sheet · ${projectName}`)
})

test('shares a receipt with the amount and the name as typed', async ({ app, page }) => {
  const owner = await createOwner()
  const { id: projectId } = await createProject(owner, { name: 'AR/GF/01', clientName: TYPED_NAME })
  const fee = await owner.api.post('/fees', {
    projectId,
    title: 'Concept',
    amount: '200000',
    dueDate: '2026-01-09',
  })
  const payment = { feeStageId: fee.id, amount: '125000', paidOn: '2026-01-09', method: 'upi' }
  const { id, receiptNo } = await owner.api.post('/payments', payment)

  const { fileName, html } = await captureSharedDocument(page, () =>
    app.open(owner, 'report', { type: 'receipt', projectId, id }),
  )

  const [text] = readPages(await printPdf(page, html))
  expect(fileName).toBe(`Receipt - AR-GF-01 - ${receiptNo}.pdf`)
  expect(text).toContain('₹1,25,000.00')
  expect(text).toContain(TYPED_NAME)
})

test('keeps a visit report of 20 photos under 3 MB', async ({ app, page }) => {
  const owner = await createOwner()
  const { id: projectId } = await createProject(owner)
  const { id } = await owner.api.post('/visits', { projectId, date: '2026-01-09', note: 'Slab cast.' })
  for (let index = 0; index < 20; index += 1) {
    await owner.api.upload(
      { id: randomUUID(), parentType: 'visit', parentId: id },
      await createNoisePhoto(page),
    )
  }

  const { html } = await captureSharedDocument(page, () =>
    app.open(owner, 'report', { type: 'visit', projectId, id }),
  )

  expect(html.match(/<img src="data:image\/jpeg/g)).toHaveLength(20)
  expect((await printPdf(page, html)).length).toBeLessThan(3_000_000)
})

test('shares the report of a visit logged offline, with its pending photos', async ({ app, page }) => {
  const owner = await createOwner()
  const { id: projectId } = await createProject(owner)
  await app.open(owner, 'project', { projectId, tab: 'visits' })
  await page.getByRole('button', { name: 'Log visit' }).click()
  await app.setOffline(true)
  await page.getByLabel('Note', { exact: true }).fill('Slab cast')
  await app.chooseFiles('Library', [readArtwork('kitchen.jpg'), readArtwork('facade.jpg')])
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible()
  await page.getByRole('button', { name: 'Save visit' }).click()
  await page.getByRole('button', { name: 'Slab cast' }).click()

  const { html } = await captureSharedDocument(page, () =>
    page.getByRole('button', { name: 'Share PDF' }).click(),
  )

  expect(html).toContain('Slab cast')
  expect(html.match(/<img src="data:image\/jpeg/g)).toHaveLength(2)
})
