const { defineConfig } = require('@playwright/test')
const { browserOptions } = require('./test/e2e/support/browser')

module.exports = defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...browserOptions, viewport: { width: 390, height: 844 }, screenshot: 'only-on-failure' },
})
