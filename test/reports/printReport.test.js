import { createI18n } from '../../src/locales'
import { createReportContext } from '../../src/reports'
import { printReport } from '../../src/reports/printReport'
import { createApiClient } from '../../src/services/api/client'
import { createFakeAdapters } from '../fakes/adapters'
import { createFakeApi } from '../fakes/api'
import { buildRecord } from '../fakes/openapi'

const project = buildRecord('Project', { name: 'Loft' })
const JANUARY = { period: { startDate: '2027-01-01', endDate: '2027-01-31' } }

const buildProjectRecord = (schemaName, values) =>
  buildRecord(schemaName, { projectId: project.id, ...values })
const buildVisit = (values) =>
  buildProjectRecord('Visit', { date: '2027-01-09', showToClient: true, ...values })
const buildPhoto = (name) =>
  buildRecord('Photo', {
    status: 'ready',
    url: `/${name}/display`,
    mediumUrl: `/${name}/medium`,
    thumbnailUrl: `/${name}/thumbnail`,
  })

/** Returns `{ server, adapters, print }`. `print(type, input)` resolves with the result and its `html`. */
function createPrinter({ records, operations = [], studio, features = [] } = {}) {
  const server = createFakeApi(records)
  const adapters = createFakeAdapters(server)
  const api = createApiClient({ adapters, token: 'token', onReachability() {} })
  const outbox = { store: { getState: () => ({ operations }) } }
  const context = createReportContext({
    i18n: createI18n('en'),
    studio: {
      name: 'Northlight',
      language: 'en',
      currency: 'INR',
      timeZone: 'Asia/Kolkata',
      countryCode: 'IN',
      ...studio,
    },
    plan: { features },
    project,
    now: new Date(),
  })

  async function print(type, input) {
    const { signal } = new AbortController()
    const result = await printReport(
      { adapters, api, outbox },
      { type, context, input, signal, onProgress() {} },
    )
    return { ...result, html: adapters.printing.printToFile.mock.lastCall[0] }
  }
  return { server, adapters, print }
}

function createOfflinePrinter() {
  const printer = createPrinter()
  printer.server.isOnline = false
  printer.adapters.files.downloadFile = () => Promise.reject(new TypeError('Network request failed'))
  return printer
}

describe('the layout', () => {
  const input = { visit: buildVisit({ note: '<script>alert("x")</script> & more' }) }
  const studio = { logoUrl: '/logo/thumbnail' }

  it('escapes what users typed', async () => {
    const { html } = await createPrinter().print('visit', input)

    expect(html).toContain('&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt; &amp; more')
  })

  it('uses the language of the studio, not of the interface', async () => {
    const { html } = await createPrinter({ studio: { language: 'hi' } }).print('visit', input)

    expect(html).toContain('<h1>साइट विज़िट रिपोर्ट</h1>')
  })

  it('has the logo on a plan with branding', async () => {
    const { html } = await createPrinter({ studio, features: ['branding'] }).print('visit', input)

    expect(html).toMatch(/<img [^>]*logo/)
    expect(html).not.toContain('Made with Plinth')
  })

  it('has the logo offline after one document with a connection', async () => {
    const { adapters, print } = createPrinter({ studio, features: ['branding'] })
    await print('visit', input)
    adapters.files.downloadFile = () => Promise.reject(new TypeError('Network request failed'))

    expect((await print('visit', input)).html).toMatch(/<img [^>]*logo/)
  })

  it('has no logo on a plan without branding', async () => {
    const { html } = await createPrinter({ studio }).print('visit', input)

    expect(html).not.toContain('<img')
    expect(html).toContain('Made with Plinth')
  })
})

describe('the visit report', () => {
  it('has an unsent photo offline', async () => {
    const visit = buildVisit({ photos: [{ id: 'unsent', localName: 'unsent/1/photo.jpg' }] })

    const { html } = await createOfflinePrinter().print('visit', { visit })

    expect(html).toContain('base64,file:///documents/unsent/1/photo.jpg')
  })

  it('has a synced photo offline when any copy of it is cached', async () => {
    const { adapters, print } = createOfflinePrinter()
    adapters.printing.findCachedImage = async (key) =>
      key === '/slab/thumbnail' ? 'file:///cache/slab' : null

    const { html } = await print('visit', { visit: buildVisit({ photos: [buildPhoto('slab')] }) })

    expect(html).toContain('base64,file:///cache/slab')
  })

  it('states a photo that cannot be loaded', async () => {
    const visit = buildVisit({ photos: [buildPhoto('slab')] })

    const { html, missingPhotoCount } = await createOfflinePrinter().print('visit', { visit })

    expect(html).toContain('Photo not available')
    expect(missingPhotoCount).toBe(1)
  })

  it('leaves no downloaded photo behind', async () => {
    const { adapters, print } = createPrinter()

    const { html } = await print('visit', { visit: buildVisit({ photos: [buildPhoto('slab')] }) })

    expect(html).toContain('base64,file:///documents/downloads/')
    expect([...adapters.files.contentByName.keys()]).toEqual([])
  })
})

describe('the project report', () => {
  it('has the visits of the period, both ends included', async () => {
    const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']
    const visits = dates.map((date) => buildVisit({ date, note: `Note-${date}` }))

    const { html } = await createPrinter({ records: { visits } }).print('project', JANUARY)

    expect(html.match(/Note-[\d-]+/g)).toEqual(['Note-2027-01-01', 'Note-2027-01-31'])
  })

  it('has the visits of every page', async () => {
    const { server, print } = createPrinter()
    server.handle('GET /visits', ({ query }) => ({
      results: [buildVisit({ note: `Note-${query.cursor ?? 1}` })],
      next: query.cursor ? null : 'http://localhost/visits?cursor=2',
    }))

    expect((await print('project', JANUARY)).html.match(/Note-\d/g)).toEqual(['Note-1', 'Note-2'])
  })

  it('omits a hidden visit', async () => {
    const visits = [buildVisit({ note: 'Private', showToClient: false })]

    expect((await createPrinter({ records: { visits } }).print('project', JANUARY)).html).not.toContain(
      'Private',
    )
  })

  it('omits a visit whose hiding is still unsent', async () => {
    const visit = buildVisit({ note: 'Private' })
    const operations = [
      { type: 'update', resource: 'visits', recordId: visit.id, body: { showToClient: false } },
    ]

    const { html } = await createPrinter({ records: { visits: [visit] }, operations }).print(
      'project',
      JANUARY,
    )

    expect(html).not.toContain('Private')
  })
})

describe('the contractor sheet', () => {
  it('has only approved specs', async () => {
    const specs = ['draft', 'sent', 'approved', 'change_requested'].map((approvalStatus) =>
      buildProjectRecord('Spec', { approvalStatus, title: `Spec-${approvalStatus}` }),
    )

    const { html } = await createPrinter({ records: { specs } }).print('contractorSheet')

    expect(html.match(/Spec-\w+/g)).toEqual(['Spec-approved'])
  })

  it('has no column for samples when no spec has a photo', async () => {
    const specs = [buildProjectRecord('Spec', { approvalStatus: 'approved', photos: [] })]

    const { html } = await createPrinter({ records: { specs } }).print('contractorSheet')

    expect(html).not.toContain('Sample')
  })

  it('has the approved values in spite of an unsent edit', async () => {
    const spec = buildProjectRecord('Spec', { approvalStatus: 'approved', title: 'Spec-teak' })
    const operations = [{ type: 'update', resource: 'specs', recordId: spec.id, body: { title: 'Spec-oak' } }]

    const { html } = await createPrinter({ records: { specs: [spec] }, operations }).print('contractorSheet')

    expect(html.match(/Spec-\w+/g)).toEqual(['Spec-teak'])
  })
})

it('lists snags by number, and an unsent one last', async () => {
  const snags = [undefined, 5, 3].map((number) => ({
    ...buildProjectRecord('Snag', { assignee: 'Mahesh', title: `Snag-${number ?? 'unsent'}` }),
    number,
  }))

  const { html } = await createPrinter().print('snagList', { snags, assigneeKey: null, includesClosed: true })

  expect(html.match(/Snag-\w+/g)).toEqual(['Snag-3', 'Snag-5', 'Snag-unsent'])
})

it('marks a replaced issue in red only while its recipient lacks the newer revision', async () => {
  const entries = [true, false].map((isOutdated) =>
    buildProjectRecord('RegisterEntry', { newerLabel: 'B', isOutdated }),
  )

  const { html } = await createPrinter({ records: { 'register-entries': entries } }).print('drawingRegister')

  expect(html.match(/\w+(?=">Replaced by)/g).sort()).toEqual(['danger', 'muted'])
})

it('marks a void receipt, in its file name too', async () => {
  const payment = buildProjectRecord('Payment', { receiptNo: '0012', voidedAt: '2027-01-09T19:00:00Z' })

  const { html, fileName } = await createPrinter({ records: { payments: [payment] } }).print(
    'receipt',
    payment,
  )

  expect(html).toContain('VOID since 10 January 2027')
  expect(fileName).toBe('Receipt - Loft - 0012 VOID.pdf')
})

it('labels negative extra work as a credit', async () => {
  const item = buildProjectRecord('ExtraWork', { cost: '-5000.00' })

  const { html } = await createPrinter({ records: { 'extra-work': [item] } }).print('extraWork', item)

  expect(html).toMatch(/Credit to the client<\/dt><dd[^>]*>-₹5,000\.00/)
})

it('prints the snapshot, hash, time and channel of a decision', async () => {
  const decision = buildProjectRecord('Decision', {
    channel: 'client_link',
    recordedByName: '',
    createdAt: '2027-01-09T13:12:00Z',
    snapshot: { number: 'AR/GF/01', fileSha256: 'ab'.repeat(32) },
  })

  const { html } = await createPrinter({ records: { decisions: [decision] } }).print('approvalRecord')

  for (const text of ['AR/GF/01', 'ab'.repeat(32), '6:42', 'On the client link', 'Names are self-declared']) {
    expect(html).toContain(text)
  }
})
