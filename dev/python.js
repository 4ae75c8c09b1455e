const { existsSync } = require('node:fs')
const path = require('node:path')

const ROOT_DIRECTORY = path.resolve(__dirname, '..')
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server')
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python')

function requirePython() {
  if (existsSync(PYTHON)) return
  console.error("The server's packages are not installed. Run: poetry -C server install")
  process.exit(1)
}

module.exports = { ROOT_DIRECTORY, SERVER_DIRECTORY, PYTHON, requirePython }
