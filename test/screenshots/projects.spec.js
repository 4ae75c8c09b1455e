const { createOwner, createProject, signInToDemo } = require('../e2e/support/accounts')
const { test, expect } = require('./fixtures')

const LONG_NAME = 'श्री लक्ष्मी & Sons Corporate Headquarters and Experience Centre, Phase 2'

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click()

test('projects and the hub', async ({ app, page, demo, t, capture }) => {
  await app.open(demo, 'projects')
  await expect(page.getByText(t('projects.statuses.active')).first()).toBeVisible()
  await capture('projects')
  await page.getByRole('radio', { name: t('projects.statuses.archived') }).click()
  await capture('projects-archived')
  await page.getByRole('radio', { name: t('projects.statuses.active') }).click()

  await page.getByRole('button', { name: demo.project.name }).first().click()
  await expect(page.getByRole('tab', { name: t('hub.tabs.visits') })).toBeVisible()
  await capture('project-hub')
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 500)
  await capture('project-hub-scrolled')

  await page.getByRole('tab', { name: t('hub.tabs.fees') }).click()
  await capture('project-hub-compact')
  // On a tablet, the last such button is that of the fee stage in the pane.
  await page
    .getByRole('button', { name: t('common.more') })
    .first()
    .click()
  await capture('project-menu')
  await pressButton(page, t('projects.delete'))
  await capture('project-delete')

  await app.goTo('project', { projectId: demo.project.id })
  await pressButton(page, t('clientLink.share'))
  await capture('client-link')
  await page.getByRole('button', { name: t('clientLink.disable') }).click()
  await capture('client-link-confirm')
  await pressButton(page, t('common.cancel'))
  await app.setOffline(true)
  await capture('client-link-offline')
})

test('a first project', async ({ app, page, t, capture }) => {
  await app.open(await createOwner({ plan: 'free' }), 'projects')
  await expect(page.getByText(t('projects.create'))).toBeVisible()
  await capture('projects-empty')

  await pressButton(page, t('projects.create'))
  await page.getByLabel(t('projects.name')).fill(LONG_NAME)
  await pressButton(page, t('projects.pickContact'))
  await capture('project-form-contact')
  await page.getByText('+91 98765 43210').click()
  await capture('project-form')

  await pressButton(page, t('projects.save'))
  await expect(page.getByText(t('hub.noVisits'))).toBeVisible()
  await capture('project-hub-new')
  await pressButton(page, t('clientLink.share'))
  await capture('client-link-locked')

  await app.goTo('projects')
  await pressButton(page, t('projects.new'))
  await capture('projects-limit')
})

test('site pin and export', async ({ app, page, context, t, capture }) => {
  const owner = await createOwner()
  const project = await createProject(owner, {
    pinLat: null,
    pinLng: null,
    address: '14 Pan Card Club Road, Baner',
  })
  await context.grantPermissions([])
  await app.open(owner, 'site-pin', { projectId: project.id })
  await expect(page.getByText(t('sitePin.denied'))).toBeVisible()
  await capture('site-pin-denied')
  await page.getByLabel(t('sitePin.map')).click()
  await capture('site-pin')

  await app.goTo('project-export', { projectId: project.id })
  await expect(page.getByText(t('projectExport.about'))).toBeVisible()
  await capture('project-export')
  await pressButton(page, t('projectExport.start'))
  await expect(page.getByText(t('projectExport.download'))).toBeVisible()
  await capture('project-export-ready')

  const [projectExport] = await owner.api.list(`/exports?projectId=${project.id}`)
  for (const status of ['processing', 'failed']) {
    const json = { results: [{ ...projectExport, status }], next: null }
    await page.route('**/exports?*', async (route) => route.fulfill({ response: await route.fetch(), json }))
    await page.reload()
    await expect(
      page.getByText(t(status === 'failed' ? 'projectExport.failed' : 'projectExport.preparing')),
    ).toBeVisible()
    await capture(`project-export-${status}`)
  }
})

test('an archived project with its link disabled', async ({ app, page, t, capture }) => {
  const owner = await createOwner()
  const project = await createProject(owner)
  await owner.api.post(`/projects/${project.id}/disable-link`)
  await owner.api.post(`/projects/${project.id}/archive`)
  await app.open(owner, 'project', { projectId: project.id })
  await expect(page.getByText(t('errors.project_archived'))).toBeVisible()
  await capture('project-hub-archived')

  await pressButton(page, t('clientLink.share'))
  await capture('client-link-disabled')
})

test('a teammate', async ({ app, page, t, capture }) => {
  const teammate = await signInToDemo('teammate@example.com')
  await app.open(teammate, 'project', { projectId: teammate.project.id })
  await pressButton(page, t('clientLink.share'))
  await capture('client-link-teammate')

  await app.goTo('site-pin', { projectId: teammate.project.id })
  await expect(page.getByLabel(t('sitePin.map'))).toBeVisible()
  await capture('site-pin-read-only')
})
