const { defineConfig } = require('@playwright/test')
const e2eConfig = require('../../playwright.config')

const VIEWPORTS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } }

const createProject = (size, viewport, appearance, language) => ({
  name: `${size}-${appearance}-${language}`,
  use: { viewport, appearance, language },
})

module.exports = defineConfig({
  ...e2eConfig,
  testDir: '.',
  metadata: { hasDemoStudio: true },
  globalSetup: '../e2e/support/globalSetup.js',
  outputDir: '../../test-results',
  projects: [
    ...Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
      ['dark', 'light'].flatMap((appearance) =>
        ['en', 'hi'].map((language) => createProject(size, viewport, appearance, language)),
      ),
    ),
    createProject('small', { width: 320, height: 568 }, 'light', 'hi'),
  ],
})
