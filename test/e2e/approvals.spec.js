const { createOwner, createProject } = require('./support/accounts')
const { test, expect } = require('./support/fixtures')

async function createStage(ownerOptions) {
  const owner = await createOwner(ownerOptions)
  const project = await createProject(owner)
  const stage = await owner.api.post('/stages', { projectId: project.id, title: 'Joinery', area: 'Kitchen' })
  await owner.api.post(`/stages/${stage.id}/start`)
  return { owner, projectId: project.id, id: stage.id }
}

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click()

async function signOffStage(clientPage, url) {
  await clientPage.goto(url)
  await clientPage.getByRole('button', { name: 'Approve' }).first().click()
  await clientPage.getByRole('dialog').getByLabel('Your name').fill('Asha Kulkarni')
  await pressButton(clientPage, 'Yes, approve')
}

test('a sign-off from the WhatsApp link reaches the open stage', async ({
  app,
  page,
  context,
  clientPage,
}) => {
  const { owner, projectId, id } = await createStage()
  await owner.api.post(`/projects/${projectId}/disable-link`)
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: '' }))
  await app.open(owner, 'stage', { projectId, id })
  await pressButton(page, 'Request sign-off')
  await pressButton(page, 'Turn on and continue')
  const whatsappRequest = context.waitForEvent('request', (request) =>
    request.url().startsWith('https://wa.me/'),
  )
  await pressButton(page, 'Message on WhatsApp')
  const message = new URL((await whatsappRequest).url()).searchParams.get('text')

  await signOffStage(clientPage, message.match(/http\S+/)[0])

  await expect(page.getByText('Signed off', { exact: true })).toBeVisible()
  await page.getByText('Approved by Asha Kulkarni').click()
  await expect(page.getByText(/The name is self-declared/)).toBeVisible()
})

test('a sign-off reaches the open bell, and a tap opens the stage and marks it read', async ({
  app,
  page,
  clientPage,
}) => {
  const { owner, projectId, id } = await createStage()
  const { clientLinkUrl } = await owner.api.get(`/projects/${projectId}`)
  await owner.api.post(`/stages/${id}/send`, { itemVersion: 1 })
  await app.open(owner, 'bell')
  await expect(page.getByText('Nothing from clients yet')).toBeVisible()

  await signOffStage(clientPage, clientLinkUrl)

  await expect(page.getByText('1 unread')).toBeVisible()
  await page.getByText('Asha Kulkarni signed off').click()
  await expect(page.getByText('Approved by Asha Kulkarni')).toBeVisible()
  await expect.poll(() => owner.api.get('/events/unread-count')).toEqual({ unreadCount: 0 })
})

test('a decision recorded on the free plan is labelled as entered by the member', async ({ app, page }) => {
  const { owner, projectId, id } = await createStage({ plan: 'free' })
  await app.open(owner, 'stage', { projectId, id })

  await pressButton(page, 'Record a decision')
  await page.getByRole('radio', { name: 'On WhatsApp' }).click()
  await pressButton(page, 'Save decision')

  await expect(page.getByText('Approved by Kulkarni family')).toBeVisible()
  await expect(page.getByText(/On WhatsApp.*\sEntered by Meera Joshi/)).toBeVisible()
})

test('a decision keeps what was decided on after the stage is revised and edited', async ({ app, page }) => {
  const { owner, projectId, id } = await createStage()
  const decision = { itemVersion: 1, decision: 'approve', channel: 'in_person', responderName: 'Asha' }
  await owner.api.post(`/stages/${id}/record-decision`, decision)
  await app.open(owner, 'stage', { projectId, id })
  await pressButton(page, 'Revise')
  await pressButton(page.getByRole('dialog'), 'Revise')
  await expect(page.getByText('Earlier decisions')).toBeVisible()
  await owner.api.patch(`/stages/${id}`, { area: 'Pantry' })
  await expect(page.getByText('Pantry')).toBeVisible()

  await page.getByText('Approved by Asha').click()

  await expect(page.getByText('Kitchen', { exact: true })).toBeVisible()
})

test('a stage that is added, moved and given a to-do offline syncs as shown', async ({ app, page }) => {
  const { owner, projectId } = await createStage()
  await app.open(owner, 'project', { projectId, tab: 'stages' })
  await expect(page.getByText('0 of 1 signed off')).toBeVisible()
  await app.setOffline(true)
  await pressButton(page, 'Add stage')
  await page.getByLabel('Stage name').fill('Flooring')
  await pressButton(page, 'Save stage')
  await page.getByRole('button', { name: /^Reorder/ }).click()
  await pressButton(page, 'Move Flooring up')
  await pressButton(page, 'Done')
  await page.getByRole('button', { name: /^Flooring/ }).click()
  await pressButton(page, 'Add: Client to-dos')
  await page.getByLabel('What the client needs to do').fill('Choose the tiles')
  await pressButton(page, 'Save to-do')
  await page.getByRole('checkbox', { name: /Choose the tiles/ }).click()

  await app.setOffline(false)

  await expect
    .poll(() => owner.api.list(`/todos?projectId=${projectId}`))
    .toMatchObject([{ text: 'Choose the tiles', done: true }])
  expect(await owner.api.list(`/stages?projectId=${projectId}`)).toMatchObject([
    { title: 'Flooring' },
    { title: 'Joinery' },
  ])
})
