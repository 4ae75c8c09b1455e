const { createStudio } = require('./client-page-studio')
const { expect, readArtwork, test: baseTest } = require('./support/fixtures')

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern
  studio: async ({}, use) => use(await createStudio()),
})

async function approveAs(page, name) {
  await page.getByRole('button', { name: 'Approve' }).first().click()
  await page.getByRole('dialog').getByLabel('Your name').fill(name)
  await page.getByRole('button', { name: 'Yes, approve' }).click()
}

async function fillChangeRequest(page, comment) {
  await page.getByRole('button', { name: 'Request change' }).click()
  await page.getByLabel('What should change?').fill(comment)
  await page.getByRole('dialog').getByLabel('Your name').fill('Asha')
}

async function choosePhoto(page, file) {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Add a photo' }).click()
  await (await chooser).setFiles(file)
  await page.getByRole('dialog').getByLabel('Your name').fill('Asha')
  await page.getByRole('button', { name: 'Continue' }).click()
}

/** Lets the server save the next write, and drops its response. */
async function loseNextResponse(page, route) {
  const dropResponse = async (interceptedRoute) => {
    await interceptedRoute.fetch()
    await interceptedRoute.abort()
  }
  await page.route(`**/${route}`, dropResponse, { times: 1 })
}

test('moves an approved item to the past decisions', async ({ page, studio }) => {
  await studio.sendExtraWork()
  await page.goto(studio.linkUrl)

  await approveAs(page, 'Asha')

  await expect(page.getByText('Approved by Asha')).toBeVisible()
  await expect(page.getByText('Nothing needs your approval')).toBeVisible()
})

test('asks for the name once', async ({ page, studio }) => {
  await studio.sendExtraWork()
  const stage = await studio.create('stages', { title: 'Joinery' })
  await studio.post('todos', { stageId: stage.id, text: 'Choose the hob' })
  await page.goto(studio.linkUrl)
  await approveAs(page, 'Asha')
  await expect(page.getByText('Approved by Asha')).toBeVisible()
  await page.reload()

  await page.getByLabel('Choose the hob').check()

  await expect.poll(() => studio.list('todos')).toMatchObject([{ done: true, updatedByName: 'Asha' }])
})

test('keeps the comment after a lost response, and a retry saves it once', async ({ page, studio }) => {
  await page.goto((await studio.sendExtraWork()).url)
  await loseNextResponse(page, 'respond')
  await fillChangeRequest(page, 'Use plywood')

  await page.getByRole('button', { name: 'Send request' }).click()
  await expect(page.getByText('No connection.')).toBeVisible()
  await page.getByRole('button', { name: 'Send request' }).click()

  await expect(page.getByText('Your request has been sent')).toBeVisible()
  expect(await studio.list('decisions')).toMatchObject([{ comment: 'Use plywood' }])
})

test('keeps an unsent comment across a reload', async ({ page, studio }) => {
  await page.goto((await studio.sendExtraWork()).url)
  await fillChangeRequest(page, 'Use plywood')

  await page.reload()
  await page.getByRole('button', { name: 'Request change' }).click()

  await expect(page.getByLabel('What should change?')).toHaveValue('Use plywood')
})

test('refuses the old cost on an open page, and leads to the new one', async ({ page, studio }) => {
  const extraWork = await studio.sendExtraWork()
  await page.goto(studio.linkUrl)
  await studio.patch(`extra-work/${extraWork.id}`, { cost: '125000.00' })
  await studio.sendItem('extra_work', extraWork.id)

  await approveAs(page, 'Asha')
  await expect(page.getByText('A newer version exists')).toBeVisible()
  await page.getByRole('link', { name: 'See the latest version' }).click()

  await expect(page.getByText('₹1,25,000')).toBeVisible()
  expect(await studio.list('decisions')).toEqual([])
})

test('tells a second person who decided what', async ({ page, studio }) => {
  const extraWork = await studio.sendExtraWork()
  await page.goto(studio.linkUrl)
  await studio.respondAsClient(extraWork, { decision: 'change', comment: 'Too costly' })

  await approveAs(page, 'Asha')

  await expect(page.getByRole('dialog')).toContainText(/Change requested by Rohan Kulkarni[^]*Too costly/)
})

test('uploads a photo again after a failure, labelled as the client’s', async ({ page, studio }) => {
  await studio.logVisit('Slab cast.')
  await page.goto(studio.linkUrl)
  await page.route('**/photos', (route) => route.abort(), { times: 1 })

  await choosePhoto(page, readArtwork('swatch-brass.jpg'))
  await page.getByRole('button', { name: 'Retry' }).click()

  await expect(page.getByText('From Asha')).toBeVisible()
})

test('names the cause when the file is not a photo', async ({ page, studio }) => {
  await studio.logVisit('Slab cast.')
  await page.goto(studio.linkUrl)

  await choosePhoto(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') })

  await expect(page.getByText('This file is not a photo.')).toBeVisible()
})

test('appends earlier visits', async ({ page, studio }) => {
  for (let day = 0; day < 7; day += 1) await studio.logVisit(`Visit ${day}`, [], -day)
  await page.goto(studio.linkUrl)

  await page.getByRole('link', { name: 'Show earlier visits' }).click()

  await expect(page.getByText(/^Visit \d$/)).toHaveCount(7)
})

test('steps through the photos of a visit', async ({ page, studio }) => {
  await studio.logVisit('Samples', ['swatch-brass', 'swatch-cane'])
  await page.goto(studio.linkUrl)

  await page.getByRole('link', { name: 'Photo 1 of 2' }).click()
  await page.getByRole('button', { name: 'Next' }).click()

  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible()
})

test('fits 320 px with long names, Hindi and 200% text', async ({ page, studio }) => {
  const longName = 'Shrikrishnanagar'.repeat(5)
  await studio.patch(`projects/${studio.project.id}`, { name: longName })
  await studio.create('stages', { title: longName, startDate: '2026-01-10', endDate: '2027-11-28' })
  await studio.logVisit(longName)
  await studio.sendExtraWork({ description: longName })
  await studio.respondAsClient(await studio.sendExtraWork(), { responderName: longName })
  await page.setViewportSize({ width: 320, height: 640 })

  await page.goto(`${studio.linkUrl}?lang=hi`)
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'))

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320)
})
