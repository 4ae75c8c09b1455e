const { createInstance } = require('i18next')
const { readdirSync } = require('node:fs')
const path = require('node:path')
const { ROOT_DIRECTORY } = require('../../dev/python')
const { signInToDemo } = require('../e2e/support/accounts')
const { test: e2eTest, expect, readArtwork } = require('../e2e/support/fixtures')

// Long enough for a sheet to open and for an image to decode after its request.
const IDLE_DURATION_MS = 600
const MAX_WAIT_MS = 8000

function createTranslator(language) {
  const i18n = createInstance()
  i18n.init({ lng: language, initAsync: false, resources: {}, interpolation: { escapeValue: false } })
  const directory = path.join(ROOT_DIRECTORY, 'src/locales', language)
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    i18n.addResourceBundle(language, 'translation', require(path.join(directory, fileName)), true)
  }
  return i18n.t
}

const test = e2eTest.extend({
  /** The app's `t`, in the language of this run. */
  t: ({ language }, use) => use(createTranslator(language)),

  /** The demo studio's owner, with `project`, its fullest project. */
  // eslint-disable-next-line no-empty-pattern
  demo: async ({}, use) => use(await signInToDemo()),

  /** Saves `screenshots/<name>/<size>-<theme>-<language>.png` once the page's images have loaded. */
  async capture({ page }, use, testInfo) {
    const pendingRequests = new Set()
    const isImage = (request) => request.url().includes('/media/')
    page.on('request', (request) => isImage(request) && pendingRequests.add(request))
    for (const event of ['requestfinished', 'requestfailed'])
      page.on(event, (request) => pendingRequests.delete(request))

    await use(async (name) => {
      const deadline = Date.now() + MAX_WAIT_MS
      do await page.waitForTimeout(IDLE_DURATION_MS)
      while (pendingRequests.size > 0 && Date.now() < deadline)
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', name, `${testInfo.project.name}.png`),
      })
    })
  },
})

module.exports = { test, expect, readArtwork }
