const { createAccount, createOwner, createProject } = require('./support/accounts')
const { test, expect, createApp } = require('./support/fixtures')
const { INVITE_CODE_PATTERN, waitForMailedCode } = require('./support/mail')

const pressButton = (page, name) => page.getByRole('button', { name }).last().click()

test('a teammate who joined by the mailed code has no Fees tab, and the fees API is forbidden', async ({
  app,
  page,
  clientPage: teammatePage,
}) => {
  const [owner, teammate] = await Promise.all([createOwner(), createAccount('Arjun Rao')])
  const { id: projectId } = await createProject(owner)
  await app.open(owner, 'team')
  await pressButton(page, 'Invite a teammate')
  await page.getByLabel('Email address').fill(` ${teammate.email.toUpperCase()} `)
  await pressButton(page, 'Send invitation')
  await teammate.api.post('/studio/join', {
    code: await waitForMailedCode(teammate.email, INVITE_CODE_PATTERN),
  })
  await expect(page.getByRole('button', { name: 'Arjun Rao' })).toContainText('Teammate')

  await (await createApp(teammatePage, {})).open(teammate, 'project', { projectId, tab: 'fees' })

  await expect(teammatePage.getByRole('tab', { name: 'Extra work' })).toBeAttached()
  await expect(teammatePage.getByRole('tab', { name: 'Fees' })).toHaveCount(0)
  await expect(teammate.api.get(`/fees?projectId=${projectId}`)).rejects.toThrow('answered 403')
})

test('a purchase reaches a second open device', async ({ app, page, clientPage: secondPage }) => {
  const owner = await createOwner({ plan: 'free' })
  const { id: projectId } = await createProject(owner)
  await (await createApp(secondPage, {})).open(owner, 'project', { projectId, tab: 'fees' })
  await expect(secondPage.getByText('Fees and receipts come with Solo and above.')).toBeVisible()
  await app.open(owner, 'plans')

  await pressButton(page, 'Upgrade to Solo')

  await expect(secondPage.getByRole('button', { name: 'Add fee stage' })).toBeVisible()
})
