const { createApi, createOwner, createProject } = require('./support/accounts')
const { test, expect, readArtwork } = require('./support/fixtures')

const findButton = (page, name) => page.getByRole('button', { name, exact: true })
const findText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true })
const findBadge = (page, label) => findText(page.getByTestId('item-badges'), label)

async function createSite() {
  const owner = await createOwner()
  const { id: projectId } = await createProject(owner)
  return { owner, api: owner.api, projectId }
}

const createShelving = ({ api, projectId }) =>
  api.post('/extra-work', { projectId, description: 'Pantry shelving', cost: '500.00', days: 3 })

const enableLink = ({ api, projectId }) => api.post(`/projects/${projectId}/enable-link`)

async function editCost(page, cost) {
  await findButton(page, 'More options').click()
  await findButton(page, 'Edit').click()
  await page.getByLabel('Cost', { exact: true }).fill(cost)
  await findButton(page, 'Save extra work').click()
}

test('shows the comment of a client who requests a change to extra work', async ({
  app,
  page,
  clientPage,
}) => {
  const site = await createSite()
  const { clientLinkUrl } = await enableLink(site)
  const { id, projectId } = await createShelving(site)
  await app.open(site.owner, 'extra-work', { projectId, id })
  await findButton(page, 'Send for approval').click()
  await findButton(page, 'Not now').click()

  await clientPage.goto(clientLinkUrl)
  await findButton(clientPage, 'Request change').click()
  const dialog = clientPage.getByRole('dialog')
  await dialog.locator('[name=comment]').fill('Use plywood instead')
  await dialog.locator('[name=responderName]').fill('Anjali')
  await findButton(dialog, 'Send request').click()

  await expect(findBadge(page, 'Change requested')).toBeVisible()
  await expect(findText(page, 'Use plywood instead')).toBeVisible()
  expect((await site.api.get(`/extra-work/${id}`)).status).toBe('change_requested')
})

test('does not close a snag without an "after" photo', async ({ app, page }) => {
  const { owner, api, projectId } = await createSite()
  const { id } = await api.post('/snags', { projectId, title: 'Cracked tile' })
  await app.open(owner, 'snag', { projectId, id })

  await findButton(page, 'Close snag').click()

  await expect(findText(page, 'A snag needs an “after” photo to be closed.')).toBeVisible()
  await expect(api.post(`/snags/${id}/close`)).rejects.toThrow('after_photo_required')
  expect((await api.get(`/snags/${id}`)).status).toBe('open')
})

test('syncs a snag that was created and closed offline, after a restart', async ({ app, page }) => {
  const { owner, api, projectId } = await createSite()
  await app.open(owner, 'project', { projectId, tab: 'snags' })
  await expect(findText(page, 'No snags yet')).toBeVisible()
  // The offline restart needs the project, and the cache is stored a moment after its fetch.
  await page.waitForFunction((id) => localStorage.getItem('cache:0')?.includes(`"id":"${id}"`), projectId)
  await app.setOffline(true)

  await findButton(page, 'Add snag').click()
  await app.chooseFiles('Camera', readArtwork('tiles-before.jpg'))
  await expect(findButton(page, 'Remove photo 1')).toBeVisible()
  await page.getByLabel('What needs fixing').fill('Cracked tile')
  await findButton(page, 'Save snag').click()
  await page.getByRole('button', { name: /Cracked tile/ }).click()
  await findButton(page, 'Close snag').click()
  await app.chooseFiles('Take photo and close', readArtwork('tiles-after.jpg'))
  await expect(findBadge(page, 'Closed')).toBeVisible()
  await page.reload()
  await expect(findBadge(page, 'Closed')).toBeVisible()
  await app.setOffline(false)

  await expect
    .poll(() => api.list(`/snags?projectId=${projectId}`))
    .toMatchObject([
      { title: 'Cracked tile', status: 'closed', photos: [{ side: 'before' }, { side: 'after' }] },
    ])
  await expect(findText(page, 'Snag #1')).toBeVisible()
})

test('keeps an offline edit of new extra work before and after the sync', async ({ app, page }) => {
  const { owner, api, projectId } = await createSite()
  await app.open(owner, 'project', { projectId, tab: 'extraWork' })
  await expect(findText(page, 'No extra work yet')).toBeVisible()
  await app.setOffline(true)

  await findButton(page, 'Add extra work').click()
  await page.getByLabel('What is the work').fill('Pantry shelving')
  await page.getByLabel('Cost', { exact: true }).fill('500')
  await findButton(page, 'Save extra work').click()
  await page.getByRole('button', { name: /₹500/ }).click()
  await editCost(page, '750')
  await expect(findText(page, '₹750')).toBeVisible()
  await app.setOffline(false)

  await expect.poll(() => api.list(`/extra-work?projectId=${projectId}`)).toMatchObject([{ cost: '750.00' }])
  await expect(findBadge(page, 'Draft')).toBeVisible()
  await expect(findText(page, '₹750')).toBeVisible()
})

test('applies an offline edit to an approved item only through Revise', async ({ app, page }) => {
  const site = await createSite()
  const { clientToken } = await enableLink(site)
  const { id, projectId, itemVersion } = await createShelving(site)
  const getItem = () => site.api.get(`/extra-work/${id}`)
  await site.api.post(`/extra-work/${id}/send`, { itemVersion })
  await app.open(site.owner, 'extra-work', { projectId, id })
  await expect(findText(page, '₹500')).toBeVisible()
  await app.setOffline(true)
  await editCost(page, '750')
  await expect(findText(page, '₹750')).toBeVisible()

  const response = {
    itemType: 'extra_work',
    itemId: id,
    itemVersion,
    decision: 'approve',
    responderName: 'Anjali',
  }
  await createApi().post(`/c/${clientToken}/respond`, response)
  const refusal = page.waitForResponse((each) => each.request().method() === 'PATCH')
  await app.setOffline(false)

  expect((await refusal).status()).toBe(409)
  await expect(findBadge(page, 'Edit not applied')).toBeVisible()
  await expect(findText(page, '₹500')).toBeVisible()
  expect(await getItem()).toMatchObject({ status: 'approved', cost: '500.00' })

  await findButton(page, 'Revise with my edit').click()
  await findButton(page, 'Revise').click()
  await expect.poll(getItem).toMatchObject({ status: 'draft', cost: '750.00' })
})
