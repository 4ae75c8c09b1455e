const path = require('node:path')
const { ROOT_DIRECTORY } = require('../../dev/python')
const { REPORT_TYPES } = require('../../src/reports')
const { captureSharedDocument, printPdf } = require('../e2e/support/pdf')
const { renderSample } = require('../e2e/support/reportSamples')
const { test, expect, readArtwork } = require('./fixtures')

const SAMPLE_SIZES = {
  empty: { rowCount: 0 },
  '1-row': { rowCount: 1, photoCount: 1 },
  '200-rows': { rowCount: 200 },
  '20-photos': { rowCount: 2, photoCount: 20 },
}
const COLLECTION_BY_TYPE = { visit: 'visits', receipt: 'payments', extraWork: 'extra-work' }
const TYPES_WITH_OPTIONS = ['project', 'snagList']

const getPdfPath = (type, name) => path.join(ROOT_DIRECTORY, 'screenshots/documents', type, `${name}.pdf`)

async function getParams({ api, project }, type) {
  const params = { type, projectId: project.id }
  if (!COLLECTION_BY_TYPE[type]) return params
  const [record] = await api.list(`/${COLLECTION_BY_TYPE[type]}?projectId=${project.id}`)
  return { ...params, id: record.id }
}

test('report screens', async ({ app, page, demo, t, capture }) => {
  await app.open(demo, 'report', await getParams(demo, 'project'))
  await page.getByRole('radio', { name: t('reports.screen.chooseDates') }).click()
  await capture('report-period')

  await app.goTo('report', await getParams(demo, 'snagList'))
  await page.getByRole('button', { name: t('common.sharePdf') }).click()
  await expect(page.getByText(t('reports.screen.ready'))).toBeVisible()
  await capture('report-assignee')

  await app.goTo('report', await getParams(demo, 'visit'))
  await expect(page.getByText(t('reports.screen.ready'))).toBeVisible()
  await capture('report-ready')

  await page.route('**/register-entries?*', () => {})
  await app.goTo('report', await getParams(demo, 'drawingRegister'))
  await expect(page.getByRole('progressbar', { name: t('reports.screen.steps.records') })).toBeVisible()
  await capture('report-progress')

  await app.setOffline(true)
  await app.goTo('report', await getParams(demo, 'visit'))
  await expect(page.getByText(t('reports.screen.ready'))).toBeVisible()
  await capture('report-missing-photos')

  await app.goTo('report', await getParams(demo, 'contractorSheet'))
  await expect(page.getByText(t('errors.network'))).toBeVisible()
  await capture('report-error')
})

test.describe('documents', () => {
  // A document depends on the studio's language, not on the screen's size or theme.
  test.skip(({ viewport, appearance }) => viewport.width !== 390 || appearance !== 'dark')

  test('of the demo studio', async ({ app, page, demo, language, t }) => {
    test.skip(language !== 'en', 'The demo studio works in English.')
    test.slow()
    await app.open(demo, 'projects')
    for (const type of REPORT_TYPES) {
      const { html } = await captureSharedDocument(page, async () => {
        await app.goTo('report', await getParams(demo, type))
        if (TYPES_WITH_OPTIONS.includes(type))
          await page.getByRole('button', { name: t('common.sharePdf') }).click()
      })
      await printPdf(page, html, getPdfPath(type, 'demo'))
    }
  })

  test('at each size', async ({ page, language }) => {
    test.slow()
    const imageUris = [
      ...['kitchen.jpg', 'facade.jpg', 'swatch-cane.jpg', 'staircase.jpg'].map(
        (name) => `data:image/jpeg;base64,${readArtwork(name).buffer.toString('base64')}`,
      ),
      null,
    ]
    for (const type of REPORT_TYPES) {
      for (const [sizeName, size] of Object.entries(SAMPLE_SIZES)) {
        const html = renderSample(type, { language, imageUris, ...size })
        await printPdf(page, html, getPdfPath(type, `${sizeName}-${language}`))
      }
    }
  })
})
