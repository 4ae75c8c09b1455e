import { execFileSync } from 'node:child_process'
import path from 'node:path'

const BUILD_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://plinth.example.com',
  GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  GOOGLE_MAPS_API_KEY: 'maps-key',
}

/** Returns the native files' content as Expo's plugins would write it, with only `variables` set. */
function introspectConfig(variables) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      ...variables,
    },
  })
  const { ios, android } = JSON.parse(output)._internal.modResults
  return { ...ios, manifest: android.manifest.manifest }
}

describe('without build variables', () => {
  let config
  beforeAll(() => {
    config = introspectConfig()
  })

  const listPermissions = (isBlocked) =>
    config.manifest['uses-permission']
      .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort()

  it('requests only the Android permissions that the app uses', () => {
    expect(listPermissions(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  it('blocks the permissions that only libraries declare', () => {
    expect(listPermissions(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
    ])
  })

  it('turns Android backup off', () => {
    expect(config.manifest.application[0].$['android:allowBackup']).toBe('false')
  })

  it('has its own purpose string for each iOS permission, and no other', () => {
    const ownText = expect.stringMatching(/^Plinth /)
    const entries = Object.entries(config.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: ownText,
      NSContactsUsageDescription: ownText,
      NSFaceIDUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMicrophoneUsageDescription: ownText,
      NSPhotoLibraryUsageDescription: ownText,
    })
  })

  it('has no iOS background mode', () => {
    expect(config.infoPlist.UIBackgroundModes).toBeUndefined()
  })

  it('is entitled to push and Apple sign-in only', () => {
    expect(Object.keys(config.entitlements).sort()).toEqual([
      'aps-environment',
      'com.apple.developer.applesignin',
    ])
  })
})

describe('with build variables', () => {
  let config
  beforeAll(() => {
    config = introspectConfig(BUILD_VARIABLES)
  })

  it("associates passkeys with the server's host", () => {
    expect(config.entitlements['com.apple.developer.associated-domains']).toEqual([
      'webcredentials:plinth.example.com',
    ])
  })

  it("registers Google's URL scheme", () => {
    const schemes = config.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)

    expect(schemes).toContain('com.googleusercontent.apps.123-abc')
  })

  it('passes the Google Maps key to Android', () => {
    expect(config.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    })
  })
})
