const { createOwner } = require('../e2e/support/accounts')
const { test, expect } = require('./fixtures')

test('sync', async ({ app, page, t, capture }) => {
  const owner = await createOwner({ plan: 'free' })
  await app.open(owner, 'sync')
  await expect(page.getByText(t('sync.emptyTitle'))).toBeVisible()
  await capture('sync-empty')

  await app.setOffline(true)
  await app.goTo('project-form')
  await page.getByLabel(t('projects.name')).fill('Hillside House')
  await capture('project-form-draft')
  await page.getByRole('button', { name: t('projects.save') }).click()
  await expect(page.getByLabel(t('projects.name'))).toBeHidden()
  await app.goTo('sync')
  await expect(page.getByText(t('sync.retryReasons.network'))).toBeVisible()
  await capture('sync-pending')

  await owner.api.post('/projects', { name: 'Loft' })
  await app.setOffline(false)
  await expect(page.getByText(t('errors.project_limit_reached'))).toBeVisible()
  await capture('sync-failed')

  await page.getByRole('button', { name: t('common.discard') }).click()
  await expect(page.getByText(t('sync.discardTitle'))).toBeVisible()
  await capture('sync-discard')

  await app.goTo('projects')
  await expect(page.getByText(t('sync.failedCount', { count: 1 }))).toBeVisible()
  await capture('sync-banner')
})
