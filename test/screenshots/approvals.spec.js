const { createOwner, createProject } = require('../e2e/support/accounts')
const { test, expect } = require('./fixtures')

const pressButton = (page, name) => page.getByRole('button', { name }).last().click()

test('stages', async ({ app, page, demo, t, capture }) => {
  const projectId = demo.project.id
  const stages = await demo.api.list(`/stages?projectId=${projectId}`)
  const openStage = stages.find(({ status }) => status !== 'signed_off')
  await app.open(demo, 'project', { projectId, tab: 'stages' })
  await expect(page.getByText(t('stages.reorder'))).toBeVisible()
  await capture('stages')

  await pressButton(page, t('stages.reorder'))
  await capture('stages-reorder')

  await pressButton(page, t('stages.reorderDone'))
  await pressButton(page, openStage.title)
  await expect(page.getByText(t('todos.title'))).toBeVisible()
  await capture('stage')

  await pressButton(page, `${t('common.add')}: ${t('todos.title')}`)
  await capture('stage-todo')

  await app.goTo('stage-form', { projectId, id: openStage.id })
  await expect(page.getByLabel(t('stages.title'))).toBeVisible()
  await capture('stage-form')

  await app.goTo('stage', { projectId, id: stages.find(({ status }) => status === 'signed_off').id })
  await expect(page.getByRole('button', { name: t('approvals.revise') })).toBeVisible()
  await capture('stage-signed-off')
})

test('sign-off request', async ({ app, page, t, capture }) => {
  const owner = await createOwner()
  const project = await createProject(owner)
  await owner.api.post(`/projects/${project.id}/disable-link`)
  await app.open(owner, 'project', { projectId: project.id, tab: 'stages' })
  await expect(page.getByText(t('stages.emptyTitle'))).toBeVisible()
  await capture('stages-empty')

  await pressButton(page, t('stages.useTypical'))
  await pressButton(page, 'Concept design')
  await pressButton(page, t('stages.start'))
  await expect(page.getByRole('button', { name: t('approvals.send_stage') })).toBeEnabled()
  await app.setOffline(true)
  await capture('stage-offline')

  await app.setOffline(false)
  await pressButton(page, t('approvals.send_stage'))
  await capture('approval-link-off')

  await pressButton(page, t('approvals.turnOnLink'))
  await expect(page.getByText(t('approvals.sentMessage'))).toBeVisible()
  await capture('approval-sent')

  await pressButton(page, t('approvals.notNow'))
  await pressButton(page, t('common.more'))
  await pressButton(page, t('approvals.recordDecision'))
  await capture('approval-record-decision')

  await app.goTo('bell')
  await expect(page.getByText(t('bell.emptyTitle'))).toBeVisible()
  await capture('bell-empty')
})

test('bell and decisions', async ({ app, page, demo, t, capture }) => {
  const projectId = demo.project.id
  await app.open(demo, 'bell')
  await expect(page.getByText(t('bell.markAllRead'))).toBeVisible()
  await capture('bell')

  const decisions = await demo.api.list(`/decisions?projectId=${projectId}`)
  for (const itemType of ['revision', 'spec', 'extra_work']) {
    await app.goTo('decision', { projectId, id: decisions.find((each) => each.itemType === itemType).id })
    await expect(page.getByText(t('approvals.snapshotTitle'))).toBeVisible()
    if (itemType === 'revision') await expect(page.locator('img').last()).toBeVisible()
    await capture(`decision-${itemType.replace('_', '-')}`)
    if (itemType !== 'revision') continue
    await page.getByText(t('approvals.permanentNote')).scrollIntoViewIfNeeded()
    await capture('decision-evidence')
  }
})
