const { randomUUID } = require('node:crypto')
const { createAccount, createOwner } = require('./support/accounts')
const { test, expect } = require('./support/fixtures')
const { INVITE_CODE_PATTERN, waitForMailedCode } = require('./support/mail')

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click()
const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).last().fill(text)
const expectOverview = (page) => expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible()

test('a new account creates a studio, takes the tour and sees the empty Overview', async ({ app, page }) => {
  await app.open(null)
  await pressButton(page, 'Sign up with email')
  await fillField(page, 'Your name', 'Meera Joshi')
  await fillField(page, 'Email', `${randomUUID()}@example.com`)
  await fillField(page, 'Password', 'teak-and-granite')
  await pressButton(page, 'Create account')
  await fillField(page, 'Studio name', 'Northlight Design')
  await pressButton(page, 'Create studio')
  for (const number of [2, 3, 4]) {
    await pressButton(page, 'Next')
    await expect(page.getByLabel(`Step ${number} of 4`)).toBeVisible()
  }
  await pressButton(page, 'Get started')

  await expect(page.getByRole('button', { name: 'Create your first project' })).toBeVisible()
})

test('the mailed code resets a forgotten password', async ({ app, page }) => {
  const owner = await createOwner()
  await app.open(null)
  await pressButton(page, 'I already have an account')
  await fillField(page, 'Email', ` ${owner.email.toUpperCase()} `)
  await pressButton(page, 'Forgot password?')
  await pressButton(page, 'Send code')
  await fillField(page, '8-digit code', await waitForMailedCode(owner.email, /^\d{8}$/m))
  await fillField(page, 'New password', 'lime-and-sandstone')
  await pressButton(page, 'Save and sign in')

  await expectOverview(page)
})

test('a passkey added in Account signs in', async ({ app, page, context }) => {
  const devTools = await context.newCDPSession(page)
  await devTools.send('WebAuthn.enable')
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  })
  await app.open(await createOwner(), 'account')
  await pressButton(page, 'Add: Add a passkey')
  await expect(page.getByRole('button', { name: 'Remove: Browser preview' })).toBeVisible()
  await pressButton(page, 'Sign out')
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()

  await pressButton(page, 'I already have an account')
  await pressButton(page, 'Sign in with a passkey')

  // A session that is not revoked yet also has a last use, so the text is matched beside the passkey's name.
  await expect(
    page
      .getByText('Browser preview')
      .locator('..')
      .getByText(/^Last used/),
  ).toBeVisible()
})

test('an invite code joins the studio', async ({ app, page }) => {
  const [owner, teammate] = await Promise.all([createOwner(), createAccount('Arjun Rao')])
  await owner.api.post('/members', { email: teammate.email })
  const code = await waitForMailedCode(teammate.email, INVITE_CODE_PATTERN)
  await app.open(teammate)
  await page.getByRole('button', { name: 'Invited to a studio?' }).click()
  await fillField(page, 'Invite code', code.toLowerCase())
  await pressButton(page, 'Join studio')

  await expectOverview(page)
})
