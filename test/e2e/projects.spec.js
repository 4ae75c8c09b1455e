const { readFile } = require('node:fs/promises')
const { createOwner, createProject } = require('./support/accounts')
const { test, expect } = require('./support/fixtures')

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click()

test('the free plan with one project answers "+" with the upgrade prompt', async ({ app, page }) => {
  const owner = await createOwner({ plan: 'free' })
  await app.open(owner, 'projects')
  await pressButton(page, 'Create a project')
  await page.getByLabel('Project name').fill('Hillside House')
  await pressButton(page, 'Save project')
  await expect(page.getByRole('tab', { name: 'Visits' })).toBeVisible()
  await pressButton(page, 'Back')

  await pressButton(page, 'New project')

  await expect(page.getByText('Upgrade your plan')).toBeVisible()
  await expect(page.getByLabel('Project name')).toBeHidden()
  await expect.poll(() => owner.api.list('/projects')).toHaveLength(1)
})

test('regenerating the client link makes the old one unavailable', async ({ app, page, clientPage }) => {
  const owner = await createOwner()
  const project = await createProject(owner)
  await app.open(owner, 'project', { projectId: project.id })

  await pressButton(page, 'Share client link')
  await page.getByRole('button', { name: 'Regenerate link' }).click()
  await pressButton(page, 'Regenerate')
  await expect(page.getByText('New link ready')).toBeVisible()
  await expect(page.getByText('/c/')).not.toHaveText(project.clientLinkUrl)

  await clientPage.goto(project.clientLinkUrl)
  await expect(clientPage.getByText('This page is not available')).toBeVisible()
  await clientPage.goto(await page.getByText('/c/').innerText())
  await expect(clientPage.getByRole('heading', { name: project.name })).toBeVisible()
})

test('a pin that is set offline reaches the server', async ({ app, page, context }) => {
  const owner = await createOwner()
  const project = await createProject(owner, { pinLat: null, pinLng: null })
  await context.grantPermissions(['geolocation'])
  await context.setGeolocation({ latitude: 19.076, longitude: 72.8777, accuracy: 15 })
  await app.open(owner, 'project', { projectId: project.id })
  await expect(page.getByText('No visits yet').last()).toBeVisible()
  await app.setOffline(true)

  await pressButton(page, 'Set site pin')
  await pressButton(page, 'Save pin')
  await expect(page.getByText('1 change is saved on this phone').last()).toBeVisible()
  await app.setOffline(false)

  await expect
    .poll(() => owner.api.get(`/projects/${project.id}`))
    .toMatchObject({ pinLat: 19.076, pinLng: 72.8777 })
})

test('a project is deleted only by its typed name', async ({ app, page }) => {
  const owner = await createOwner()
  const project = await createProject(owner)
  await app.open(owner, 'project', { projectId: project.id })
  await pressButton(page, 'More options')
  await pressButton(page, 'Delete project')

  await page.getByLabel('Project name').fill('Baner')
  await pressButton(page, 'Delete for good')
  await expect(page.getByText('The name does not match.')).toBeVisible()
  await page.getByLabel('Project name').fill('baner residence ')
  await pressButton(page, 'Delete for good')

  await expect(page.getByText('Project deleted')).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
  expect(await owner.api.list('/projects')).toEqual([])
})

test('an archived project exports as a ZIP file', async ({ app, page }) => {
  const owner = await createOwner({ plan: 'free' })
  const project = await createProject(owner)
  await app.open(owner, 'project', { projectId: project.id })
  await pressButton(page, 'More options')
  await pressButton(page, 'Archive project')
  await pressButton(page, 'Archive')
  await expect(page.getByText('This project is archived')).toBeVisible()

  await pressButton(page, 'More options')
  await pressButton(page, 'Export project')
  await pressButton(page, 'Prepare export')
  const downloadEvent = page.waitForEvent('download')
  await pressButton(page, 'Download and share')

  const download = await downloadEvent
  expect(download.suggestedFilename()).toMatch(/^Baner Residence .*\.zip$/)
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*\.csv/s)
})
