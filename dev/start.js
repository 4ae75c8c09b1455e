// `npm run dev`: prepares the database, then runs the server, the worker if there is Redis, and Expo.

const { spawn, spawnSync } = require('node:child_process')
const net = require('node:net')
const { PYTHON, ROOT_DIRECTORY, SERVER_DIRECTORY, requirePython } = require('./python')

const API_PORT = 8000
const EXPO_PORT = 8081
const DEMO_CLIENT_TOKEN = 'demo0baner0residence000000000000'

const serverOptions = {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1' },
  stdio: ['ignore', 'inherit', 'inherit'],
}

function requireFreePort(port) {
  return new Promise((resolve) => {
    const probe = net.createServer()
    probe.once('error', () => {
      console.error(`Port ${port} is in use. Stop the program that listens on it, and run npm run dev again.`)
      process.exit(1)
    })
    probe.listen(port, () => probe.close(resolve))
  })
}

function runPython(command) {
  const { status } = spawnSync(PYTHON, command.split(' '), serverOptions)
  if (status !== 0) process.exit(status ?? 1)
}

function startProcesses() {
  const startPython = (command) => spawn(PYTHON, command.split(' '), serverOptions)
  const reloadOptions = '--reload --reload-dir plinth --reload-dir config --reload-dir dev'
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--go', '--port', EXPO_PORT]
  return [
    startPython(
      `-m uvicorn dev.asgi:application --host 0.0.0.0 --port ${API_PORT} --log-level warning ${reloadOptions}`,
    ),
    ...(process.env.REDIS_URL
      ? [startPython('-m celery -A config -q worker -B -c 2 -Q celery,transcription')]
      : []),
    spawn(process.execPath, expoArguments, {
      cwd: ROOT_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
      stdio: 'inherit',
    }),
  ]
}

async function startDevelopment() {
  requirePython()
  await Promise.all([API_PORT, EXPO_PORT].map(requireFreePort))
  runPython('-m dev.database create')
  runPython('manage.py migrate --verbosity 0')
  runPython('manage.py seed_demo')

  console.log(`
Plinth is starting. Press Ctrl-C to stop it.
  Phone     Scan the QR code below with Expo Go, on this computer's network.
  Preview   http://localhost:${EXPO_PORT}
  Client    http://localhost:${API_PORT}/c/${DEMO_CLIENT_TOKEN}
  Sign in   owner@example.com, password plinth-demo (more in dev/README.md)
`)

  const children = startProcesses()
  const stopChildren = () => children.forEach((child) => child.kill('SIGTERM'))
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopChildren)
  for (const child of children) {
    child.once('exit', (exitCode) => {
      process.exitCode ??= exitCode ?? 0
      stopChildren()
    })
  }
}

startDevelopment()
