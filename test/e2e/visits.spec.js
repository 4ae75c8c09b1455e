const { SITE_PIN, createOwner, createProject } = require('./support/accounts')
const { test, expect, readArtwork } = require('./support/fixtures')
const { sendTouches } = require('./support/pins')

const METRES_PER_DEGREE_OF_LATITUDE = 111_195

test.use({ permissions: ['geolocation'] })

const moveFromPin = (context, distanceM) =>
  context.setGeolocation({
    latitude: SITE_PIN.pinLat + distanceM / METRES_PER_DEGREE_OF_LATITUDE,
    longitude: SITE_PIN.pinLng,
    accuracy: 20,
  })

async function openVisitsTab(app) {
  const owner = await createOwner()
  const project = await createProject(owner)
  await app.open(owner, 'project', { projectId: project.id, tab: 'visits' })
  return { owner, project }
}

async function startVisit(page, note) {
  await page.getByRole('button', { name: 'Log visit' }).click()
  await page.getByLabel('Note', { exact: true }).fill(note)
}

const saveVisit = (page) => page.getByRole('button', { name: 'Save visit' }).click()
const getCard = (page, note) => page.getByRole('button', { name: note })

test('a visit logged from launch in three taps, 50 m from the pin, is verified on site', async ({
  app,
  page,
  context,
}) => {
  const owner = await createOwner()
  const project = await createProject(owner)
  await moveFromPin(context, 50)
  await app.open(owner)

  await page.getByRole('navigation').getByRole('button', { name: 'Log visit' }).click()
  await app.chooseFiles('Camera', [readArtwork('kitchen.jpg')])
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible()
  await saveVisit(page)

  await expect.poll(() => owner.api.list(`/visits?projectId=${project.id}`)).toHaveLength(1)
  await app.goTo('project', { projectId: project.id, tab: 'visits' })
  await expect(getCard(page, 'Verified on site')).toBeVisible()
})

test('a visit saved 2 km from the pin has no badge, and says why', async ({ app, page, context }) => {
  await moveFromPin(context, 2000)
  await openVisitsTab(app)
  await startVisit(page, 'Slab cast')

  await saveVisit(page)

  await getCard(page, 'Slab cast').click()
  await expect(page.getByText('It was saved 2 km from the site pin.')).toBeVisible()
  await expect(page.getByText('Verified on site')).toHaveCount(0)
})

test('a visit logged offline survives a restart, syncs and reaches the client', async ({
  app,
  page,
  context,
  clientPage,
}) => {
  await moveFromPin(context, 50)
  const { owner, project } = await openVisitsTab(app)
  await startVisit(page, 'Island carcass fixed')
  await app.setOffline(true)
  await app.chooseFiles('Library', [readArtwork('kitchen.jpg'), readArtwork('joinery.jpg')])
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible()
  await saveVisit(page)
  const card = getCard(page, 'Island carcass fixed')
  await expect(card).toContainText('Pending · 2 of 2 photos')

  await page.reload()
  await expect(card).toContainText('Pending · 2 of 2 photos')
  await app.setOffline(false)

  await expect(card).toContainText('Verified on site')
  await clientPage.goto((await owner.api.get(`/projects/${project.id}`)).clientLinkUrl)
  const clientVisit = clientPage.getByRole('article').filter({ hasText: 'Island carcass fixed' })
  await expect(clientVisit.locator('img')).toHaveCount(2)
})

test.describe('the photo viewer', () => {
  test.use({ hasTouch: true })

  const SWIPE_X_POSITIONS = [340, 300, 240, 160, 80, 20]
  const swipeThrough = (page, xPositions) =>
    sendTouches(
      page,
      xPositions.map((x) => [{ x, y: 420 }]),
    )

  test('pages on a swipe, and pans instead after a pinch', async ({ app, page }) => {
    await openVisitsTab(app)
    await startVisit(page, 'Slab cast')
    // With a third photo, the fling's velocity would decide the page.
    await app.chooseFiles('Library', ['kitchen.jpg', 'joinery.jpg'].map(readArtwork))
    await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible()
    await app.setOffline(true)
    await saveVisit(page)
    await getCard(page, 'Slab cast').click()
    await page.getByRole('button', { name: 'Photo 1 of 2' }).click()
    await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible()

    await swipeThrough(page, SWIPE_X_POSITIONS)
    const photo = page.getByRole('img', { name: 'Photo 2 of 2' })
    const getPhotoLeft = async () => (await photo.boundingBox()).x
    await expect.poll(getPhotoLeft).toBe(0)

    await sendTouches(
      page,
      [30, 40, 60, 90, 120].map((offset) => [195 - offset, 195 + offset].map((x) => ({ x, y: 420 }))),
    )
    await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled()
    const zoomedLeft = await getPhotoLeft()
    await swipeThrough(page, SWIPE_X_POSITIONS.toReversed())

    await expect.poll(getPhotoLeft).toBeGreaterThan(zoomedLeft + 100)
    await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible()
  })
})
