const { browserOptions } = require('./browser')

/** Returns the options of a Chromium whose microphone plays a test tone. */
const getMicrophoneOptions = () => ({
  permissions: ['microphone'],
  launchOptions: {
    ...browserOptions.launchOptions,
    args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
  },
})

module.exports = { getMicrophoneOptions }
