// Exports the production bundles, and fails if one holds development code or exceeds the size limit.

const { execFileSync } = require('node:child_process')
const { readFileSync, readdirSync, statSync } = require('node:fs')
const path = require('node:path')

const OUTPUT_DIRECTORY = 'build/bundles'
const PLATFORMS = ['ios', 'android']
const MAX_BUNDLE_BYTES = 7_000_000
const DEVELOPMENT_SOURCE = /^\/?(dev|test|benchmarks)\//

function exportBundles() {
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeOptions]
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform])
  execFileSync('npx', ['expo', 'export', ...platformOptions, ...options], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://plinth.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform)
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  )
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'))
  const byteCount = statSync(mapPath.replace(/\.map$/, '')).size
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source))

  if (!sources.some((source) => /^\/?src\//.test(source)))
    throw new Error(`${mapPath} lists no source in src/.`)
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}.`)
  if (byteCount > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}.`)
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none for development`)
}

exportBundles()
PLATFORMS.forEach(checkBundle)
