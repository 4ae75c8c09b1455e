const { execFile, spawn } = require('node:child_process')
const { once } = require('node:events')
const net = require('node:net')
const { setTimeout: sleep } = require('node:timers/promises')
const { promisify } = require('node:util')

const START_TIMEOUT_MS = 120_000
const POLL_INTERVAL_MS = 200

const runCommand = promisify(execFile)

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await promisify(server.close.bind(server))()
  return port
}

async function waitUntilHealthy(url, headers) {
  const deadline = Date.now() + START_TIMEOUT_MS
  while (!(await fetch(url, { headers }).catch(() => null))?.ok) {
    if (Date.now() > deadline) throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms.`)
    await sleep(POLL_INTERVAL_MS)
  }
}

/** Starts a long-running program, and returns the function that stops it. */
function startProcess(command, commandArguments, options) {
  const child = spawn(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'], ...options })
  const exit = once(child, 'exit')
  return (signal = 'SIGTERM') => {
    child.kill(signal)
    return exit
  }
}

/** Returns the URL of the database `name` on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/plinth')
  url.pathname = `/${name}`
  return url.href
}

module.exports = { findFreePort, getDatabaseUrl, runCommand, startProcess, waitUntilHealthy }
