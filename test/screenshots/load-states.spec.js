// Every screen that reads from the server: while it loads, after a server error, and offline with nothing cached.

const { randomUUID } = require('node:crypto')
const { createOwner, createProject } = require('../e2e/support/accounts')
const { test, expect } = require('./fixtures')

const HUB_TABS = ['visits', 'stages', 'drawings', 'specs', 'snags', 'queries', 'extraWork', 'fees']
const RECORD_ROUTE_NAMES = [
  'visit',
  'stage',
  'drawing',
  'spec',
  'snag',
  'query',
  'extra-work',
  'fee',
  'decision',
]
const STUDIO_ROUTE_NAMES = ['account', 'bell', 'insights', 'plans', 'team']

/** `needsProjects` screens show their own state only once the project list has loaded. */
const SCREENS = [
  ...HUB_TABS.map((tab) => ({
    name: `tab-${tab}`,
    routeName: 'project',
    params: { tab },
    needsProjects: true,
  })),
  ...RECORD_ROUTE_NAMES.map((name) => ({ name, params: { id: randomUUID() }, needsProjects: true })),
  ...STUDIO_ROUTE_NAMES.map((name) => ({ name })),
  { name: 'drawing-register', needsProjects: true },
  { name: 'overview' },
  { name: 'overview-section', params: { section: 'recentVisits' } },
  { name: 'project' },
  { name: 'projects' },
  { name: 'visit-form' },
]

/** Holds the API requests whose path is not in `allowedPaths`. The returned function answers them with status 500. */
async function holdRequests(page, allowedPaths) {
  let failRequests
  const failureSignal = new Promise((resolve) => (failRequests = resolve))
  await page.route(
    ({ origin, pathname }) => origin === process.env.PLINTH_API_URL && !allowedPaths.includes(pathname),
    (route) => failureSignal.then(() => route.fulfill({ status: 500 })),
  )
  return failRequests
}

for (const { name, routeName = name, params, needsProjects } of SCREENS) {
  test(`${name} without data`, async ({ app, page, t, capture }) => {
    const findVisibleText = (key) => page.getByText(t(key)).filter({ visible: true }).last()
    const owner = await createOwner()
    const project = await createProject(owner)
    const failRequests = await holdRequests(page, needsProjects ? ['/me', '/projects'] : ['/me'])
    await app.open(owner, routeName, { projectId: project.id, ...params })
    await expect(page.getByRole('progressbar', { name: t('common.loading') }).last()).toBeVisible()
    await capture(`loading-${name}`)

    failRequests()
    await expect(findVisibleText('common.loadFailedTitle')).toBeVisible()
    await capture(`error-${name}`)

    await app.setOffline(true)
    await page
      .getByRole('button', { name: t('common.retry') })
      .last()
      .click()
    await expect(findVisibleText('common.notOnPhoneTitle')).toBeVisible()
    await capture(`uncached-${name}`)
  })
}

test('search without data', async ({ app, page, t, capture }) => {
  const failRequests = await holdRequests(page, ['/me', '/projects'])
  await app.open(await createOwner(), 'search')
  await page.getByRole('searchbox').fill('kitchen')
  await expect(page.getByText(t('search.promptTitle'))).toBeHidden()
  await capture('loading-search')

  failRequests()
  await expect(page.getByText(t('common.loadFailedTitle')).last()).toBeVisible()
  await capture('error-search')
})

for (const name of RECORD_ROUTE_NAMES) {
  test(`deleted ${name}`, async ({ app, page, t, capture }) => {
    const owner = await createOwner()
    const project = await createProject(owner)
    await app.open(owner, name, { projectId: project.id, id: randomUUID() })
    await expect(page.getByText(t('common.goneTitle'))).toBeVisible()
    await capture(`deleted-${name}`)
  })
}
