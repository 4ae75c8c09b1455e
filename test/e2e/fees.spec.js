const { createOwner, createProject } = require('./support/accounts')
const { test, expect } = require('./support/fixtures')

const DAY_MS = 24 * 60 * 60 * 1000

const pressButton = (page, name) => page.getByRole('button', { name }).last().click()
const getYesterday = () =>
  new Date(Date.now() - DAY_MS).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' })

async function recordPayment(page, amount) {
  await pressButton(page, 'Record payment')
  await page.getByLabel('Amount received').fill(amount)
  await pressButton(page, 'Save payment')
}

test('a fee of 10,000 due yesterday with 4,000 paid is overdue on the Overview with 6,000', async ({
  app,
  page,
}) => {
  const owner = await createOwner()
  const { id: projectId } = await createProject(owner)
  await app.open(owner, 'project', { projectId, tab: 'fees' })
  await pressButton(page, 'Add fee stage')
  await page.getByLabel('Stage name').fill('Concept design')
  await page.getByLabel('Amount', { exact: true }).fill('Rs. 10,000/-')
  await pressButton(page, 'Due date')
  await page.locator('input[type=date]').fill(getYesterday())
  await pressButton(page, 'Save fee stage')

  await recordPayment(page, '4k')
  await expect(page.getByText('₹6,000 left of ₹10,000')).toBeVisible()
  await pressButton(page, 'Back')

  await expect(page.getByRole('button', { name: '₹6,000 · Concept design' })).toContainText('1 day overdue')
})

test('a payment whose response is lost gives one payment and one receipt number', async ({ app, page }) => {
  const owner = await createOwner()
  const { id: projectId } = await createProject(owner)
  const fee = await owner.api.post('/fees', {
    projectId,
    title: 'Handover',
    amount: '10000',
    dueDate: getYesterday(),
  })
  let postCount = 0
  await page.route('**/payments', async (route) => {
    if (route.request().method() !== 'POST' || ++postCount > 1) return route.fallback()
    await route.fetch()
    await route.abort('connectionreset')
  })
  await app.open(owner, 'fee', { projectId, id: fee.id })

  await recordPayment(page, '4000')
  await expect.poll(() => postCount).toBe(2)
  await recordPayment(page, '1000')

  await expect(page.getByText('₹5,000 received of ₹10,000')).toBeVisible()
  expect(await owner.api.list(`/payments?projectId=${projectId}`)).toMatchObject([
    { receiptNo: 'R-0002', amount: '1000.00' },
    { receiptNo: 'R-0001', amount: '4000.00' },
  ])
})

test('voiding a payment returns it to the balance', async ({ app, page }) => {
  const owner = await createOwner()
  const { id: projectId } = await createProject(owner)
  const fee = await owner.api.post('/fees', {
    projectId,
    title: 'Handover',
    amount: '10000',
    dueDate: getYesterday(),
  })
  await owner.api.post('/payments', {
    feeStageId: fee.id,
    amount: '4000',
    paidOn: getYesterday(),
    method: 'cheque',
  })
  await app.open(owner, 'fee', { projectId, id: fee.id })

  await pressButton(page, 'R-0001')
  await pressButton(page, 'Void payment')
  await page.getByLabel('Reason').fill('Cheque bounced')
  await pressButton(page, 'Void payment')

  await expect(page.getByText('₹0 received of ₹10,000')).toBeVisible()
  await expect(page.getByRole('button', { name: 'R-0001' })).toContainText('Voided')
})
