const { browserOptions } = require('./browser')

/** Returns the options of a Chromium whose microphone plays the WAV file `filePath`, or else a test tone. */
const getMicrophoneOptions = (filePath) => ({
  permissions: ['microphone'],
  launchOptions: {
    ...browserOptions.launchOptions,
    args: [
      '--use-fake-device-for-media-stream',
      ...(filePath ? [`--use-file-for-fake-audio-capture=${filePath}`] : []),
    ],
  },
})

module.exports = { getMicrophoneOptions }
