const { createOwner, createProject } = require('../e2e/support/accounts')
const { test, expect } = require('./fixtures')

const scrollToEnd = async (page) => {
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 5000)
}

test('overview', async ({ app, page, t, demo, capture }) => {
  await app.open(demo, 'overview')
  await expect(page.getByText('VN-02 Rosewood veneer')).toBeVisible()
  await capture('overview')
  await app.setOffline(true)
  await expect(page.getByText(t('sync.offline'))).toBeVisible()
  await capture('overview-offline')

  await app.setOffline(false)
  await expect(page.getByText(t('sync.offline'))).toBeHidden()
  await scrollToEnd(page)
  await capture('overview-end')

  await page
    .getByRole('button', { name: `${t('common.seeAll')}: ${t('overview.sections.recentVisits')}` })
    .click()
  await expect(page.getByRole('button', { name: t('common.back') })).toBeVisible()
  await capture('overview-section')

  await page
    .getByRole('button', { name: t('overview.verified') })
    .first()
    .click()
  await capture('overview-section-item')

  await app.setOffline(true)
  await app.goTo('insights')
  await expect(page.getByText(t('common.notOnPhoneTitle'))).toBeVisible()
  await capture('insights-offline')

  await app.goTo('search')
  await page.getByRole('searchbox').fill('ho')
  await expect(page.getByRole('heading', { name: t('search.types.project') })).toBeVisible()
  await capture('search-offline')
})

test('overview and insights of a new studio', async ({ app, page, t, capture }) => {
  const owner = await createOwner()
  await app.open(owner, 'overview')
  await expect(page.getByText(t('overview.createFirstProject'))).toBeVisible()
  await capture('overview-empty')

  await createProject(owner)
  await expect(page.getByText(t('overview.neverVisited'))).toBeVisible()
  await capture('overview-first-project')

  await page.getByRole('tab', { name: t('navigation.insights') }).click()
  await expect(page.getByText(t('insights.noVisits'))).toBeVisible()
  await capture('insights-empty')
})

test('insights', async ({ app, page, t, demo, capture }) => {
  await app.open(demo, 'insights')
  await expect(page.getByText(t('insights.unverified'))).toBeVisible()
  await capture('insights')

  await page.getByRole('radio', { name: t('common.dayCount', { count: 365 }) }).click()
  await page
    .getByRole('button', { name: new RegExp(`\\d{4}, ${t('insights.received')}`) })
    .last()
    .click()
  await scrollToEnd(page)
  await capture('insights-year')
})

test('search', async ({ app, page, t, demo, capture }) => {
  await app.open(demo, 'search')
  await expect(page.getByText(t('search.promptTitle'))).toBeVisible()
  await capture('search-prompt')

  await page.getByRole('searchbox').fill('kitchen')
  await expect(page.getByRole('heading', { name: t('search.types.drawing') })).toBeVisible()
  await capture('search-results')

  await page.getByRole('searchbox').fill('zzzz')
  await expect(page.getByText(t('search.noResultsTitle'))).toBeVisible()
  await capture('search-no-results')
})
