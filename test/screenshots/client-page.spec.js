const { createStudio, getDate } = require('../e2e/client-page-studio')
const { expect, readArtwork, test } = require('./fixtures')

const STAGES = [
  ['Concept design', 'Whole house', -150, -120],
  ['Civil work', 'Ground floor', -120, -60],
  ['Ceilings and wiring', 'Living room, bedrooms', -60, -10],
  ['Joinery', 'Kitchen', -10, 49],
  ['Handover', '', 50, 60],
]

async function addStages(studio) {
  const stages = []
  for (const [title, area, start, end] of STAGES) {
    stages.push(
      await studio.create('stages', { title, area, startDate: getDate(start), endDate: getDate(end) }),
    )
  }
  await studio.upload('stage', stages[2].id, readArtwork('ceiling-framing.jpg'))
  for (const stage of stages.slice(0, 2))
    await studio.respondAsClient(await studio.sendItem('stage', stage.id))
  await studio.post(`stages/${stages[2].id}/start`)
  await studio.post('todos', { stageId: stages[3].id, text: 'Choose the hob and chimney', done: true })
  await studio.post('todos', {
    stageId: stages[3].id,
    text: 'Confirm the fridge model before we cut the panels',
  })
  return stages
}

async function addDrawing(studio) {
  const drawing = await studio.create('drawings', { number: 'A-101', title: 'Ground floor plan' })
  const oldRevision = await studio.sendRevision(drawing, readArtwork('ground-floor-plan-a.pdf'))
  await studio.respondAsClient(oldRevision, { decision: 'change', comment: 'We need a larger pantry.' })
  const revision = await studio.sendRevision(drawing, readArtwork('ground-floor-plan-b.pdf'))
  const addPin = (values) =>
    studio.post(`c/${studio.project.clientToken}/pin-comments`, {
      revisionId: revision.id,
      pageIndex: 0,
      responderName: 'Rohan Kulkarni',
      ...values,
    })
  const comment = await addPin({ x: 0.34, y: 0.5, text: 'Can this door open outwards?' })
  await studio.patch(`pin-comments/${comment.id}`, { answer: 'Yes. We will flip it in the working drawing.' })
  await addPin({ x: 0.62, y: 0.3, text: 'Happy with the larger pantry.' })
  return { oldRevision, revision }
}

async function fillProject(studio) {
  const stages = await addStages(studio)
  const revisions = await addDrawing(studio)
  const values = { code: 'VN-02', title: 'Rosewood veneer', location: 'Kitchen shutters' }
  const spec = await studio.create('specs', {
    ...values,
    description: 'Book-matched, with a matt PU finish.',
  })
  await studio.upload('spec', spec.id, readArtwork('swatch-veneer.jpg'))
  await studio.sendItem('spec', spec.id)
  const niche = await studio.sendExtraWork({
    description: 'Shower niche\nIn both bathrooms.',
    cost: '125000.50',
  })
  const recordedDecision = {
    itemVersion: 1,
    decision: 'approve',
    responderName: 'Asha Kulkarni',
    channel: 'whatsapp',
  }
  await studio.post(`extra-work/${niche.id}/record-decision`, recordedDecision)
  await studio.logVisit('Soffit battens complete on the east side.', ['facade'], -3)
  await studio.logVisit('Island carcass fixed. The hob cut-out is next.', [
    'living-room',
    'kitchen',
    'joinery',
  ])
  return { ...revisions, stages, extraWork: await studio.sendExtraWork() }
}

test('client page', async ({ page, capture: captureScreen, appearance, language }) => {
  test.skip(appearance === 'dark', 'The client page is always light.')
  const studio = await createStudio()
  const viewport = page.viewportSize()
  const capture = (name) => captureScreen(`client-page-${name}`)
  const capturePage = async (name, url) => {
    await page.goto(url)
    // The drawing's height follows the viewport's, so only other pages are captured at full length.
    if (await page.locator('#drawing').count()) return capture(name)
    const height = await page.evaluate(() => document.documentElement.scrollHeight)
    await page.setViewportSize({ ...viewport, height })
    await capture(name)
    await page.setViewportSize(viewport)
  }
  const dialog = page.locator('dialog[open]')
  const submitAndCapture = async (name, expectedSelector) => {
    await dialog.locator('[type="submit"]').click()
    await expect(dialog.locator(expectedSelector).first()).toBeVisible()
    await capture(name)
  }

  await capturePage('empty', `${studio.linkUrl}?lang=${language}`)
  const { oldRevision, revision, stages, extraWork } = await fillProject(studio)
  await capturePage('home', studio.linkUrl)
  await page.locator('.visit [data-action="open-photo"]').first().click()
  await expect(dialog).toBeVisible()
  await capture('photo-viewer')
  await page.keyboard.press('Escape')
  await page.locator('.todo input').last().click()
  await submitAndCapture('name', '.field-error')

  await capturePage('old-revision', oldRevision.url)
  await capturePage('drawing', revision.url)
  await page.locator('#drawing [data-zoom="in"]').click()
  await page.locator('#drawing .viewport').click()
  await dialog.locator('textarea').fill('Could the window be wider here?')
  await dialog.locator('[name="responderName"]').fill('Asha Kulkarni')
  await capture('pin')
  await page.context().setOffline(true)
  await submitAndCapture('pin-offline', '.form-error strong')
  await page.context().setOffline(false)

  await page.goto(extraWork.url)
  const choosePhoto = async () => {
    const chooser = page.waitForEvent('filechooser')
    await page.locator('[data-action="add-photo"]').click()
    await (await chooser).setFiles(readArtwork('joinery.jpg'))
  }
  await page.context().setOffline(true)
  await choosePhoto()
  await expect(page.locator('[data-retry]')).toBeVisible()
  await capture('upload-failed')
  await page.context().setOffline(false)
  await page.locator('[data-retry]').click()
  await expect(page.locator('.photo-label')).toBeVisible()
  await capture('extra-work')
  await page.locator('[data-action="request-change"]').click()
  await capture('request-change')
  await page.keyboard.press('Escape')
  await page.locator('[data-action="approve"]').click()
  await capture('approve')
  await studio.patch(`extra-work/${extraWork.id}`, { cost: '21000.00' })
  const changedExtraWork = await studio.sendItem('extra_work', extraWork.id)
  await submitAndCapture('newer-version', '.form-error a')

  await page.goto(extraWork.url)
  await page.locator('[data-action="approve"]').click()
  await studio.respondAsClient(changedExtraWork, { decision: 'change', comment: 'Please use plywood.' })
  await submitAndCapture('already-decided', '.form-error .outcome')

  await capturePage('stage-sign-off', (await studio.sendItem('stage', stages[2].id)).url)
  await studio.upload('studio', (await studio.get('me')).studio.id, readArtwork('logo.png'))
  await studio.post(`projects/${studio.project.id}/archive`)
  await page.goto(studio.linkUrl)
  await capture('read-only')
  await capturePage('unavailable', `${studio.linkUrl}x`)
})
