const { createAccount, createOwner, createProject, signInToDemo } = require('../e2e/support/accounts')
const { INVITE_CODE_PATTERN, waitForMailedCode } = require('../e2e/support/mail')
const { test, expect, readArtwork } = require('./fixtures')

const pressButton = (page, name) => page.getByRole('button', { name }).last().click()
const dismissSheet = async (page) => {
  await page.mouse.click(8, 8)
  await expect(page.getByRole('dialog')).toBeHidden()
}

test('studio and settings', async ({ app, page, t, capture, demo }) => {
  await app.open(demo, 'studio')
  await expect(page.getByText(t('studio.inviteCount', { count: 1 }))).toBeVisible()
  await capture('studio')

  await pressButton(page, t('studio.settingsUse'))
  await expect(page.getByText(t('settings.currencyFixed'))).toBeVisible()
  await capture('settings')

  for (const name of ['name', 'appearance']) {
    await pressButton(page, t(`settings.${name}`))
    await capture(`settings-${name}`)
    await dismissSheet(page)
  }
  await pressButton(page, t('settings.timeZone'))
  await capture('settings-time-zone')
})

test('logo', async ({ app, page, t, capture }) => {
  await app.open(await createOwner(), 'studio')
  await pressButton(page, t('studio.settingsUse'))
  await pressButton(page, t('settings.logoUse'))
  await app.chooseFiles(t('settings.chooseLogo'), readArtwork('logo.png'))
  await expect(page.getByRole('button', { name: t('settings.removeLogo') })).toBeEnabled()
  await capture('settings-logo')
})

test('logo that is not processed in time', async ({ app, page, t, capture }) => {
  await app.open(await createOwner(), 'settings')
  await pressButton(page, t('settings.logoUse'))
  // The app learns of a processed logo from `/me`, so it times out while that route is blocked.
  await page.route(`${process.env.PLINTH_API_URL}/me`, (route) => route.abort())
  await app.chooseFiles(t('settings.chooseLogo'), readArtwork('logo.png'))
  await expect(page.getByText(t('settings.logoNotReady'))).toBeVisible({ timeout: 45_000 })
  await capture('settings-logo-timeout')
})

test('team', async ({ app, page, t, capture, demo }) => {
  await app.open(demo, 'studio')
  await pressButton(page, t('studio.teamUse'))
  await expect(page.getByText(t('team.seats'))).toBeVisible()
  await capture('team')

  await pressButton(page, 'teammate@example.com')
  await capture('team-member')
  await pressButton(page, t('team.transfer.action'))
  await capture('team-transfer')
  await pressButton(page, t('common.back'))

  await pressButton(page, t('team.invite'))
  await capture('team-invite')
})

test('team of a new studio', async ({ app, page, t, capture }) => {
  const [owner, teammate] = await Promise.all([createOwner(), createAccount('Arjun Rao')])
  await app.open(owner, 'studio')
  await pressButton(page, t('studio.teamUse'))
  await expect(page.getByText(t('team.emptyTitle'))).toBeVisible()
  await capture('team-empty')

  await owner.api.post('/members', { email: teammate.email })
  const code = await waitForMailedCode(teammate.email, INVITE_CODE_PATTERN)
  await teammate.api.post('/studio/join', { code })
  await pressButton(page, 'Arjun Rao')
  await pressButton(page, t('team.transfer.action'))
  await expect(page.getByText(t('team.transfer.title', { name: 'Arjun Rao' }))).toBeVisible()
  await pressButton(page, t('team.transfer.action'))
  await expect(page.getByRole('alert')).toBeVisible()
  await capture('team-transferred')
})

test('plans', async ({ app, page, t, capture }) => {
  const owner = await createOwner({ plan: 'pro' })
  await Promise.all(['Loft', 'Hillside House', 'Clinic'].map((name) => createProject(owner, { name })))
  await app.open(owner, 'plans')
  await expect(page.getByText(t('plans.priceInStore'))).toBeVisible()
  await capture('plans')

  await page.getByRole('radio', { name: 'Free' }).click()
  await pressButton(page, t('plans.switchTo', { plan: 'Free' }))
  await capture('plans-downgrade')

  await app.goTo('studio')
  await pressButton(page, t('studio.teamUse'))
  await expect(page.getByText(t('errors.plan_lacks_teammates'))).toBeVisible()
  await capture('team-locked')

  await app.setOffline(true)
  await app.goTo('studio')
  await pressButton(page, t('studio.planUse'))
  await expect(page.getByText(t('plans.offline'))).toBeVisible()
  await capture('plans-offline')
})

test('teammate', async ({ app, page, t, capture }) => {
  await app.open(await signInToDemo('teammate@example.com'), 'studio')
  await expect(page.getByText(t('studio.planOfOwner'))).toBeVisible()
  await capture('studio-teammate')

  await pressButton(page, t('studio.planOfOwner'))
  await capture('plans-teammate')

  await app.goTo('studio')
  await pressButton(page, t('studio.settingsUse'))
  await expect(page.getByText(t('settings.ownerEdits'))).toBeVisible()
  await capture('settings-teammate')
})
