const { test: baseTest, expect } = require('@playwright/test')
const { readFileSync } = require('node:fs')
const path = require('node:path')
const { ROOT_DIRECTORY } = require('../../../dev/python')

/** Runs in the page before the app does. A reload keeps what the app has stored since. */
function preparePage({ apiUrl, previewUrl, storedItems }) {
  globalThis.PLINTH_API_URL = apiUrl
  if (window.location.origin !== previewUrl || localStorage.length > 0) return
  Object.entries(storedItems).forEach(([key, value]) => localStorage.setItem(key, value))
}

/** Drives the app's preview in `page`. */
async function createApp(page, preferences) {
  const apiUrl = process.env.PLINTH_API_URL
  const previewUrl = process.env.PLINTH_PREVIEW_URL
  const sockets = []
  let isOffline = false

  await page.routeWebSocket('**/live', (socket) => {
    if (isOffline) return socket.close()
    sockets.push(socket)
    socket.connectToServer()
  })

  const goTo = (routeName = '', params = {}) =>
    page.goto(`${previewUrl}/${routeName}?${new URLSearchParams(params)}`)

  return {
    /** Starts the app with `account` signed in, or nobody if null, at the route `routeName`. */
    async open(account, routeName, params) {
      const me = account && JSON.stringify(await account.api.get('/me'))
      const storedItems = {
        preferences: JSON.stringify({ state: preferences, version: 1 }),
        ...(account && { 'session.token': account.token, 'session.me': me }),
      }
      await page.addInitScript(preparePage, { apiUrl, previewUrl, storedItems })
      await goTo(routeName, params)
    },

    /** Restarts the app at another route. */
    goTo,

    /** Blocks only the API, so that the preview can still reload. */
    async setOffline(value) {
      isOffline = value
      if (isOffline) await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'))
      else await page.unroute(`${apiUrl}/**`)
      if (isOffline) await Promise.all(sockets.splice(0).map((socket) => socket.close()))
      await page.evaluate(
        (eventName) => window.dispatchEvent(new Event(eventName)),
        isOffline ? 'offline' : 'online',
      )
    },

    /** Presses the button `name`, and answers the file chooser that it opens with `files`. */
    async chooseFiles(name, files) {
      const chooser = page.waitForEvent('filechooser')
      await page.getByRole('button', { name, exact: true }).click()
      await (await chooser).setFiles(files)
    },
  }
}

/** Returns a file of the demo studio's artwork, as `chooseFiles` and `api.upload` take it. */
function readArtwork(relativePath) {
  const buffer = readFileSync(path.join(ROOT_DIRECTORY, 'server/dev/demo/artwork', relativePath))
  const mimeType =
    { '.pdf': 'application/pdf', '.png': 'image/png' }[path.extname(relativePath)] ?? 'image/jpeg'
  return { name: path.basename(relativePath), mimeType, buffer }
}

const test = baseTest.extend({
  appearance: ['dark', { option: true }],
  language: [null, { option: true }],

  async app({ page, appearance, language }, use) {
    const pageErrors = []
    page.on('pageerror', (error) => pageErrors.push(error.stack))
    await use(await createApp(page, { appearance, language }))
    expect(pageErrors).toEqual([])
  },

  /** A page in a browser context of its own: the client's phone. */
  async clientPage({ browser }, use) {
    const context = await browser.newContext()
    await use(await context.newPage())
    await context.close()
  },
})

module.exports = { test, expect, createApp, readArtwork }
