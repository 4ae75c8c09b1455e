const { createOwner, createProject } = require('./support/accounts')
const { test, expect } = require('./support/fixtures')

test('an item that waits on the client opens from the Overview', async ({ app, page }) => {
  const owner = await createOwner()
  const project = await createProject(owner)
  const spec = await owner.api.post('/specs', {
    projectId: project.id,
    code: 'VN-02',
    title: 'Veneer',
    description: 'Book-matched',
  })
  await owner.api.post(`/specs/${spec.id}/send`, { itemVersion: spec.itemVersion })
  await app.open(owner)

  await page.getByRole('button', { name: /VN-02 Veneer.*Baner Residence.*Today/ }).click()

  await expect(page.getByText('Book-matched')).toBeVisible()
})

test('a search for part of a Hindi note opens its visit', async ({ app, page }) => {
  const owner = await createOwner()
  const project = await createProject(owner)
  await owner.api.post('/visits', { projectId: project.id, date: '2025-03-04', note: 'रसोई की टाइलें लग गईं' })
  await app.open(owner, 'search')

  await page.getByRole('searchbox').fill('टाइल')
  await page.getByRole('button', { name: /रसोई की टाइलें/ }).click()

  await expect(page.getByText(/Updated by Meera Joshi/)).toBeVisible()
})

test('a tapped bar of Insights shows its values', async ({ app, page }) => {
  const owner = await createOwner()
  const project = await createProject(owner)
  await owner.api.post('/visits', { projectId: project.id, date: (await owner.api.get('/overview')).today })
  await app.open(owner, 'insights')
  const bar = page.getByRole('button', { name: /Verified on site 0, Not verified 1/ })
  const [week] = (await bar.getAttribute('aria-label')).split(', Verified')

  await bar.click()

  await expect(page.getByText(week, { exact: true })).toBeVisible()
})
