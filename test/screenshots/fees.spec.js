const { createOwner, createProject } = require('../e2e/support/accounts')
const { test, expect } = require('./fixtures')

const pressButton = (page, name) => page.getByRole('button', { name }).last().click()

test('fees', async ({ app, page, t, capture, demo }) => {
  const projectId = demo.project.id
  const fee = (await demo.api.list(`/fees?projectId=${projectId}`)).find(({ isOverdue }) => isOverdue)
  await app.open(demo, 'project', { projectId, tab: 'fees' })
  await expect(page.getByRole('button', { name: t('fees.statement') })).toBeVisible()
  await capture('fees')

  await pressButton(page, fee.title)
  await capture('fee')

  await pressButton(page, /R-\d+ · /)
  await capture('fee-receipt')
  await pressButton(page, t('payments.void'))
  await capture('fee-void')

  await app.goTo('fee', { projectId, id: fee.id })
  await pressButton(page, t('payments.voided'))
  await capture('fee-receipt-voided')

  await app.goTo('payment-form', { projectId })
  await page.getByLabel(t('payments.amountReceived')).fill('5L')
  await pressButton(page, t('payments.save'))
  await capture('payment-form')
})

test('fee states', async ({ app, page, t, capture }) => {
  const owner = await createOwner({ plan: 'solo' })
  const { id: projectId } = await createProject(owner)
  await app.open(owner, 'project', { projectId, tab: 'fees' })
  await expect(page.getByText(t('fees.emptyTitle'))).toBeVisible()
  await capture('fees-empty')

  await pressButton(page, t('fees.add'))
  await page.getByLabel(t('fees.amount'), { exact: true }).fill('1.5L')
  await capture('fee-form')
  await pressButton(page, t('common.close'))

  await owner.api.post('/fees', {
    projectId,
    title: 'Concept design',
    amount: '150000',
    dueDate: '2026-03-30',
  })
  await pressButton(page, t('fees.remind'))
  await capture('fees-no-number')
  await pressButton(page, t('common.cancel'))

  await pressButton(page, t('payments.record'))
  await app.setOffline(true)
  await pressButton(page, t('payments.fullBalance'))
  await pressButton(page, t('payments.save'))
  await expect(page.getByText(t('sync.updatesAfterSync'))).toBeVisible()
  await capture('fees-pending')

  await owner.api.post('/billing/purchases', { store: 'app_store', purchaseToken: 'free' })
  await app.setOffline(false)
  await expect(page.getByText(t('fees.readOnly'))).toBeVisible()
  await pressButton(page, 'Concept design')
  await capture('fee-read-only')
})

test('fees on the free plan', async ({ app, page, t, capture }) => {
  const owner = await createOwner({ plan: 'free' })
  await app.open(owner, 'project', { projectId: (await createProject(owner)).id, tab: 'fees' })
  await expect(page.getByText(t('fees.lockedTitle'))).toBeVisible()
  await capture('fees-locked')
})
