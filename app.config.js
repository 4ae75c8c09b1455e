const BACKGROUND_COLOR = '#111111'

module.exports = {
  name: 'Plinth',
  slug: 'plinth',
  scheme: 'plinth',
  version: '1.0.0',
  icon: `${__dirname}/assets/icon.png`,
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  ios: { bundleIdentifier: 'app.plinth.studio', supportsTablet: true },
  android: {
    package: 'app.plinth.studio',
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  extra: { hasFirebase: false },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: `${__dirname}/assets/splash-icon.png`, imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
}
