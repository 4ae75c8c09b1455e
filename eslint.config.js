const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const globals = require('globals')

const restrictImports = (from, target) => ({ from, target })

module.exports = defineConfig([
  globalIgnores([
    'build',
    'dev/dist',
    'test-results',
    '**/.expo',
    '**/.venv',
    'server/staticfiles',
    '**/*.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-named-as-default': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictImports(['dev', 'test'], ['src', 'App.js', 'index.js']),
            restrictImports('src/adapters', ['App.js', 'src/!(adapters)/**']),
            restrictImports('src/screens', ['src/components', 'src/queries', 'src/services', 'src/utils']),
            restrictImports('src/components', ['src/queries', 'src/services', 'src/utils']),
            restrictImports('src/queries', ['src/services', 'src/utils']),
            restrictImports('src/services', 'src/utils'),
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '.ci/**', 'dev/**', 'test/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // Playwright's `use` callback is not a React hook.
  { files: ['test/{e2e,screenshots}/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
])
