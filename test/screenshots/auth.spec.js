const { createAccount, createApi, createOwner } = require('../e2e/support/accounts')
const { test, expect } = require('./fixtures')

const pressButton = (page, name) => page.getByRole('button', { name }).last().click()
const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).last().fill(text)

test('signed out', async ({ app, page, t, capture }) => {
  await app.open(null)
  await expect(page.getByRole('button', { name: 'Google' })).toBeVisible()
  await capture('auth-welcome')

  await pressButton(page, t('auth.signUpWithEmail'))
  await fillField(page, t('auth.name'), 'Meera Joshi')
  await fillField(page, t('auth.email'), 'meera@northlight')
  await pressButton(page, t('auth.signUp'))
  await capture('auth-sign-up')

  await pressButton(page, t('common.back'))
  await pressButton(page, t('auth.haveAccount'))
  await fillField(page, t('auth.email'), `meera.${Date.now() % 1000}@example.com`)
  await capture('auth-sign-in')

  await fillField(page, t('auth.password'), 'wrong-password')
  await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click()
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible()
  await capture('auth-sign-in-refused')

  await pressButton(page, t('auth.forgotPassword'))
  await capture('auth-reset-email')
  await pressButton(page, t('auth.sendCode'))
  await expect(page.getByText(t('auth.codeTitle'))).toBeVisible()
  await capture('auth-reset-code')
})

test('onboarding', async ({ app, page, t, capture }) => {
  await app.open(await createAccount())
  await fillField(page, t('onboarding.studioName'), 'Northlight Design')
  await capture('auth-create-studio')

  await pressButton(page, t('onboarding.invited'))
  await capture('auth-join-studio')
  await pressButton(page, t('common.back'))

  await pressButton(page, `${t('currencies.label')}:`)
  await fillField(page, t('currencies.search'), 'rupee')
  await capture('auth-currency')
  await page.getByRole('radio', { name: 'INR' }).click()

  await pressButton(page, t('onboarding.create'))
  await expect(page.getByText(t('tour.skip'))).toBeVisible()
  await capture('auth-tour-1')
  for (const number of [2, 3, 4]) {
    await pressButton(page, t('tour.next'))
    await capture(`auth-tour-${number}`)
  }
})

test('account', async ({ app, page, t, capture }) => {
  const owner = await createOwner()
  const { email, password } = owner
  const { token } = await createApi().post('/auth/session', {
    method: 'password',
    email,
    password,
    deviceName: 'iPad Air',
  })
  async function reopenAccount() {
    await app.goTo('studio')
    await pressButton(page, email)
  }
  await app.open(owner, 'studio')
  await pressButton(page, email)
  await expect(page.getByText('iPad Air')).toBeVisible()
  await capture('auth-account')

  await pressButton(page, t('account.changePassword'))
  await capture('auth-account-password')

  await reopenAccount()
  await page.getByRole('button', { name: t('account.signOut'), exact: true }).click()
  await capture('auth-sign-out')

  await app.setOffline(true)
  await reopenAccount()
  await expect(page.getByText(t('account.offline'))).toBeVisible()
  await capture('auth-account-offline')

  await app.setOffline(false)
  await pressButton(page, t('account.delete'))
  await capture('auth-account-delete')

  await createApi(token).post('/account/password', {
    currentPassword: password,
    newPassword: 'lime-and-sandstone',
  })
  await expect(page.getByText(t('auth.sessionEnded'))).toBeVisible()
  await capture('auth-session-ended')
})

test('app lock', async ({ app, page, t, capture }) => {
  await app.open(await createOwner(), 'studio')
  await pressButton(page, t('studio.settingsUse'))
  page.once('dialog', (dialog) => dialog.accept())
  await page.getByRole('switch', { name: t('appLock.title') }).click()
  await page.getByRole('switch', { name: t('alerts.title') }).click()
  await expect(page.getByRole('switch', { name: t('alerts.title') })).toBeChecked()
  await capture('auth-this-phone')

  await app.goTo('settings')
  await expect(page.getByText(t('appLock.locked'))).toBeVisible()
  await capture('auth-locked')
})
