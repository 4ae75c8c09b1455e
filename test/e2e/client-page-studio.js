/** The studio's side of the client page's tests and screenshots, through the API. */
const { SITE_PIN, createOwner, createProject } = require('./support/accounts')
const { expect, readArtwork } = require('./support/fixtures')

const COLLECTION_BY_ITEM_TYPE = {
  revision: 'revisions',
  spec: 'specs',
  extra_work: 'extra-work',
  stage: 'stages',
}

function getDate(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString('en-CA', {
    timeZone: 'Asia/Kolkata',
  })
}

/** Signs up a studio with one project. */
async function createStudio() {
  const owner = await createOwner()
  const project = await createProject(owner)
  const { api } = owner
  const get = (route) => api.get(`/${route}`)
  const post = (route, body = {}) => api.post(`/${route}`, body)
  const patch = (route, body) => api.patch(`/${route}`, body)
  const create = (collection, values) => post(collection, { projectId: project.id, ...values })
  const upload = (parentType, parentId, file) => api.upload({ parentType, parentId }, file)
  const sendItem = async (itemType, id) => {
    const route = `${COLLECTION_BY_ITEM_TYPE[itemType]}/${id}`
    const item = await post(`${route}/send`, { itemVersion: (await get(route)).itemVersion })
    return { ...item, itemType, url: `${project.clientLinkUrl}?item=${itemType}:${id}` }
  }

  return {
    owner,
    project,
    linkUrl: project.clientLinkUrl,
    get,
    post,
    patch,
    create,
    upload,
    sendItem,
    list: (collection) => api.list(`/${collection}?projectId=${project.id}`),
    sendExtraWork: async (values) => {
      const defaults = { description: 'Pantry shelving', cost: '18500.00', days: 3 }
      return sendItem('extra_work', (await create('extra-work', { ...defaults, ...values })).id)
    },
    sendRevision: async (drawing, file) => {
      const media = await upload('drawing', drawing.id, file)
      const { id } = await post('revisions', { drawingId: drawing.id, mediaId: media.id })
      await expect
        .poll(async () => (await get(`revisions/${id}`)).pages.length, { timeout: 60000 })
        .toBeGreaterThan(0)
      return sendItem('revision', id)
    },
    /** A visit dated today is verified. */
    logVisit: async (note, photoNames = [], dayOffset = 0) => {
      const fix = {
        lat: SITE_PIN.pinLat,
        lng: SITE_PIN.pinLng,
        accuracyM: 10,
        locatedAt: new Date().toISOString(),
      }
      const visit = await create('visits', { date: getDate(dayOffset), note, ...fix })
      for (const name of photoNames) await upload('visit', visit.id, readArtwork(`${name}.jpg`))
      return visit
    },
    respondAsClient: (item, values) =>
      post(`c/${project.clientToken}/respond`, {
        itemType: item.itemType,
        itemId: item.id,
        itemVersion: item.itemVersion,
        decision: 'approve',
        responderName: 'Rohan Kulkarni',
        ...values,
      }),
  }
}

module.exports = { createStudio, getDate }
