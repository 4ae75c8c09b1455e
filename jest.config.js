// Keeps Node's fetch classes, which the API fake uses, instead of Expo's native ones.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1'

const SOURCE_PATTERN = '\\.[jt]sx?$'

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN]
  // Compiles for Hermes, as the release does. The preset's default target needs more transforms, and is slower.
  const hermesTransform = [transformer, { caller: { ...caller, engine: 'hermes' } }]
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transform: {
      [SOURCE_PATTERN]: hermesTransform,
      '\\.mjs$': hermesTransform,
      '\\.yaml$': '<rootDir>/test/yamlTransformer.js',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@shopify|lucide-react-native|standard-navigation))',
    ],
  }
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 }
