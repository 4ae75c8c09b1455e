const { createOwner, createProject } = require('../e2e/support/accounts')
const { test, expect, readArtwork } = require('./fixtures')

const findButton = (page, name) => page.getByRole('button', { name, exact: true }).last()

/** Opens the demo project's `tab`, and returns its records of the collection `resourceName`. */
async function openTab({ app, page, demo }, tab, resourceName) {
  await app.open(demo, 'project', { projectId: demo.project.id, tab })
  await expect(page.getByRole('radio').first()).toBeVisible()
  return demo.api.list(`/${resourceName}?projectId=${demo.project.id}`)
}

/** Opens the card that has `text`, and returns the function that goes back to the list on a phone. */
async function openCard({ page, t }, text) {
  await page
    .getByRole('button', { name: text.split('\n')[0] })
    .first()
    .click()
  const isPhone = page.viewportSize().width < 768
  return () => isPhone && findButton(page, t('common.back')).click()
}

test('specs', async ({ app, page, t, demo, capture }) => {
  const specs = await openTab({ app, page, demo }, 'specs', 'specs')
  await capture('specs')
  await findButton(page, t('specs.select')).click()
  await capture('specs-select')
  await findButton(page, t('common.cancel')).click()
  await page.getByRole('radio', { name: t('approvals.statuses.change_requested') }).click()
  const goBack = await openCard({ page, t }, specs.find(({ status }) => status === 'change_requested').title)
  await capture('spec')
  await findButton(page, t('lists.makeChange')).click()
  await capture('spec-form-edit')
  await findButton(page, t('common.close')).click()
  await goBack()
  await findButton(page, t('specs.add')).click()
  await capture('spec-form')
})

test('snags', async ({ app, page, t, demo, capture }) => {
  const snags = await openTab({ app, page, demo }, 'snags', 'snags')
  await capture('snags')
  await page.getByRole('radio', { name: t('snags.statuses.closed') }).click()
  const goBack = await openCard({ page, t }, snags.find(({ status }) => status === 'closed').title)
  await capture('snag-closed')
  await goBack()
  await findButton(page, t('snags.add')).click()
  await capture('snag-form')
  const { projectId, id } = snags.find(({ status }) => status === 'open')
  await app.goTo('snag', { projectId, id })
  await expect(findButton(page, t('snags.actions.close'))).toBeVisible()
  await capture('snag-open')
  await findButton(page, t('snags.actions.close')).click()
  await capture('snag-close')
})

test('queries', async ({ app, page, t, demo, capture }) => {
  const queries = await openTab({ app, page, demo }, 'queries', 'queries')
  await capture('queries')
  await findButton(page, t('queries.add')).click()
  await capture('query-form')
  await findButton(page, t('queries.save')).click()
  await capture('query-form-errors')
  await findButton(page, t('common.close')).click()
  await openCard({ page, t }, queries.find(({ isOverdue }) => isOverdue).question)
  await capture('query')
  await findButton(page, t('queries.addAnswer')).click()
  await capture('query-answer')
  const { projectId, id } = queries.find(({ answer }) => answer)
  await app.goTo('query', { projectId, id })
  await expect(findButton(page, t('queries.editAnswer'))).toBeVisible()
  await capture('query-answered')
})

test('extra work', async ({ app, page, t, demo, capture }) => {
  const items = await openTab({ app, page, demo }, 'extraWork', 'extra-work')
  await capture('extra-work-list')
  await page.getByRole('radio', { name: t('approvals.statuses.change_requested') }).click()
  await openCard({ page, t }, items.find(({ status }) => status === 'change_requested').description)
  await capture('extra-work')
  await findButton(page, t('lists.makeChange')).click()
  await capture('extra-work-form')
})

test('empty list and unapplied edit', async ({ app, page, t, capture }) => {
  const owner = await createOwner()
  const { id: projectId } = await createProject(owner)
  const values = { projectId, description: 'Pantry shelving', cost: '18500.00', days: 3 }
  const { id, itemVersion } = await owner.api.post('/extra-work', values)
  await app.open(owner, 'project', { projectId, tab: 'specs' })
  await expect(page.getByText(t('specs.emptyTitle'))).toBeVisible()
  await capture('specs-empty')

  await app.goTo('extra-work', { projectId, id })
  await findButton(page, t('common.more')).click()
  await app.setOffline(true)
  await findButton(page, t('common.edit')).click()
  await page.getByLabel(t('extraWork.cost'), { exact: true }).fill('21,000')
  await findButton(page, t('extraWork.save')).click()
  await capture('extra-work-pending')

  const decision = { itemVersion, decision: 'approve', responderName: 'Anjali', channel: 'in_person' }
  await owner.api.post(`/extra-work/${id}/record-decision`, decision)
  await app.setOffline(false)
  await expect(page.getByText(t('lists.approvedBeforeEdit'))).toBeVisible()
  await capture('extra-work-unapplied-edit')
})

test('empty, offline and read-only lists', async ({ app, page, t, capture }) => {
  const owner = await createOwner()
  const { id: projectId } = await createProject(owner)
  const selectTab = (name) => page.getByRole('tab', { name: t(`hub.tabs.${name}`) }).click()
  await app.open(owner, 'project', { projectId, tab: 'queries' })
  await expect(page.getByText(t('queries.emptyTitle'))).toBeVisible()
  await capture('queries-empty')
  await selectTab('extraWork')
  await expect(page.getByText(t('extraWork.emptyTitle'))).toBeVisible()
  await capture('extra-work-empty')
  await selectTab('snags')
  await expect(page.getByText(t('snags.emptyTitle'))).toBeVisible()
  await capture('snags-empty')

  const title = 'The skirting behind the utility room door has come away from the wall along its whole length'
  await app.setOffline(true)
  await findButton(page, t('snags.add')).click()
  await app.chooseFiles(t('photos.camera'), readArtwork('tiles-before.jpg'))
  await page.getByLabel(t('snags.title')).fill(title)
  await page
    .getByLabel(t('snags.assignee'))
    .fill('Venkataraghavan Subramaniam and Sons (carpentry and polish)')
  await findButton(page, t('snags.save')).click()
  await expect(page.getByRole('button', { name: title })).toBeVisible()
  await capture('snags-pending')

  await owner.api.post(`/projects/${projectId}/archive`)
  await app.setOffline(false)
  await expect(page.getByText(t('errors.project_archived')).last()).toBeVisible()
  await capture('snags-read-only')
  await app.goTo('sync')
  await expect(page.getByText(t('sync.waitingForEarlier'))).toBeVisible()
  await capture('sync-blocked-photo')
})
