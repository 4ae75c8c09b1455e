const { execFileSync } = require('node:child_process')
const { readFile } = require('node:fs/promises')

/** Prints `html` as Android's WebView does, and returns the PDF. With `path` it also saves it. */
async function printPdf(page, html, path) {
  const printPage = await page.context().newPage()
  await printPage.setContent(html)
  const pdf = await printPage.pdf({ path, preferCSSPageSize: true })
  await printPage.close()
  return pdf
}

/** Returns the text of each page. */
const readPages = (pdf) =>
  execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf }).toString().split('\f').slice(0, -1)

/** Returns `{ fileName, html }` of the document that the preview shares after `action()`. */
async function captureSharedDocument(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 60_000 }), action()])
  return {
    fileName: download.suggestedFilename().replace(/\.html$/, ''),
    html: await readFile(await download.path(), 'utf8'),
  }
}

module.exports = { captureSharedDocument, printPdf, readPages }
