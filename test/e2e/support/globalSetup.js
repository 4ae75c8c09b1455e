// Runs the real server, on a database and media directory of this run's own, and serves the exported preview.

const { once } = require('node:events')
const { existsSync, mkdtempSync, readFileSync, rmSync } = require('node:fs')
const http = require('node:http')
const os = require('node:os')
const path = require('node:path')
const { PYTHON, ROOT_DIRECTORY, SERVER_DIRECTORY, requirePython } = require('../../../dev/python')
const { findFreePort, getDatabaseUrl, runCommand, startProcess, waitUntilHealthy } = require('./processes')

async function startPreview(directory) {
  const exportArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', directory]
  await runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
  const server = http.createServer((request, response) => {
    const filePath = path.join(directory, new URL(request.url, 'http://localhost').pathname)
    const isAsset = path.extname(filePath) && existsSync(filePath)
    response.setHeader('Cache-Control', 'max-age=3600')
    response.end(readFileSync(isAsset ? filePath : path.join(directory, 'index.html')))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  process.env.PLINTH_PREVIEW_URL = `http://localhost:${server.address().port}`
  return () => server.close()
}

async function startServer({ hasDemoStudio }) {
  const mediaDirectory = mkdtempSync(path.join(os.tmpdir(), 'plinth-e2e-'))
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'tests.e2e_settings',
      DATABASE_URL: getDatabaseUrl(`plinth_e2e_${process.pid}`),
      MEDIA_ROOT: mediaDirectory,
      REDIS_URL: '',
    },
  }
  const runPython = (command) => runCommand(PYTHON, command.split(' '), options)
  await runPython('-m dev.database create')
  await runPython('manage.py migrate')
  if (hasDemoStudio) await runPython('manage.py seed_demo')

  const port = await findFreePort()
  const command = `-m uvicorn dev.asgi:application --port ${port} --log-level error`
  const stopServer = startProcess(PYTHON, command.split(' '), options)
  process.env.PLINTH_API_URL = `http://127.0.0.1:${port}`
  process.env.PLINTH_MAIL_DIRECTORY = path.join(mediaDirectory, 'mail')
  await waitUntilHealthy(`${process.env.PLINTH_API_URL}/health`)

  return async () => {
    await stopServer('SIGKILL')
    await runPython('-m dev.database drop')
    rmSync(mediaDirectory, { recursive: true })
  }
}

module.exports = async function setUpServers({ metadata }) {
  requirePython()
  const results = await Promise.allSettled([
    startPreview(path.join(ROOT_DIRECTORY, 'dev/dist')),
    // PLINTH_API_URL names a server that is already running.
    process.env.PLINTH_API_URL ? undefined : startServer(metadata),
  ])
  const tearDown = () => Promise.all(results.map((result) => result.value?.()))

  const failure = results.find((result) => result.status === 'rejected')
  if (!failure) return tearDown
  await tearDown()
  throw failure.reason
}
