const { expect } = require('@playwright/test')
const { existsSync, readFileSync, readdirSync } = require('node:fs')
const path = require('node:path')

const INVITE_CODE_PATTERN = /^[A-Z]{4}(-[A-Z]{4}){2}$/m

/** Resolves with the text that matches `codePattern` in the mail to `email`. */
async function waitForMailedCode(email, codePattern) {
  const directory = process.env.PLINTH_MAIL_DIRECTORY
  const findCode = () =>
    (existsSync(directory) ? readdirSync(directory) : [])
      .map((name) => readFileSync(path.join(directory, name), 'utf8'))
      .find((text) => text.includes(email))
      ?.match(codePattern)?.[0]
  await expect.poll(findCode).toBeTruthy()
  return findCode()
}

module.exports = { INVITE_CODE_PATTERN, waitForMailedCode }
