const { existsSync } = require('node:fs')
const path = require('node:path')

// The headless shell is first, because it opens a page with about half the CPU time of the full browser.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter)
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((each) => path.join(each, name)))
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return executablePath
}

const browserOptions = {
  launchOptions: { executablePath: findChromium() },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  contextOptions: { reducedMotion: 'reduce' },
}

module.exports = { browserOptions, findChromium }
