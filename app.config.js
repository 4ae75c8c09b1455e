const BACKGROUND_COLOR = '#111111'
const ACCENT_COLOR = '#FF6600'
const DEFAULT_APP_ID = 'app.plinth.studio'

// Every variable is optional: docs/sign-in.md and docs/phone-alerts.md say what each one enables.
const apiUrl = process.env.EXPO_PUBLIC_API_URL
const passkeyHost = apiUrl?.startsWith('https://') && new URL(apiUrl).hostname
const googleUrlScheme = process.env.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.')

const purposeStrings = require('./assets/locales/en.json').ios

module.exports = {
  name: 'Plinth',
  slug: 'plinth',
  scheme: 'plinth',
  version: '1.0.0',
  icon: `${__dirname}/assets/icon.png`,
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  locales: { en: { ios: purposeStrings }, hi: require('./assets/locales/hi.json') },
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_ID || DEFAULT_APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: passkeyHost ? [`webcredentials:${passkeyHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    // The plugins keep a purpose string that is already set.
    infoPlist: purposeStrings,
  },
  android: {
    package: process.env.ANDROID_PACKAGE_NAME || DEFAULT_APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy the session's account, the cache and the outbox off the phone.
    allowBackup: false,
    // expo-screen-capture registers a callback at start that needs DETECT_SCREEN_CAPTURE.
    permissions: ['CAMERA', 'DETECT_SCREEN_CAPTURE', 'POST_NOTIFICATIONS'],
    // Libraries declare these. The system's photo and file pickers need no storage permission.
    // WRITE_EXTERNAL_STORAGE is not blocked: before Android 10, expo-image-picker's camera requires it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  // The adapters offer only what this build is configured for.
  extra: {
    hasAssociatedDomain: Boolean(passkeyHost),
    hasFirebase: Boolean(process.env.GOOGLE_SERVICES_FILE),
    hasGoogleUrlScheme: Boolean(googleUrlScheme),
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-contacts',
    'expo-image-picker',
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: `${__dirname}/assets/notification-icon.png`,
        color: ACCENT_COLOR,
        defaultChannel: 'client-activity',
      },
    ],
    'expo-secure-store',
    [
      'expo-splash-screen',
      { image: `${__dirname}/assets/splash-icon.png`, imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    ...(googleUrlScheme
      ? [['@react-native-google-signin/google-signin', { iosUrlScheme: googleUrlScheme }]]
      : []),
  ],
}
