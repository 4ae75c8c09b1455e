const { createHash } = require('node:crypto')
const { createI18n } = require('../../../src/locales')
const { createReportContext, listReportPhotos, renderReport } = require('../../../src/reports')

const TYPED_NAME = 'श्री लक्ष्मी & Sons <Pune>'
const TIMESTAMP = '2027-01-09T13:12:00Z'
const DATE = '2027-01-09'
const SENTENCE_BY_LANGUAGE = {
  en: 'Check the hob cut-out (<600 mm) & the "teak" edge before the stone is ordered.',
  hi: 'पत्थर मँगाने से पहले हॉब का कट-आउट (<600 मिमी) और दक्षिण की "क्षैतिज" पट्टी जाँच लें।',
}

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index))
const pickValue = (values, index) => values[index % values.length]
const computeHash = (text) => createHash('sha256').update(text).digest('hex')

/** Returns each template's data. A row's text runs from `Start<index>` to `End<index>`, which reveals a split. */
function buildDataByType({ language, rowCount, photoCount }) {
  const getText = (index) => `Start${index} ${SENTENCE_BY_LANGUAGE[language]} End${index}`
  const createPhotos = (rowIndex) =>
    createList(photoCount, (index) => ({
      id: `${rowIndex}-${index}`,
      side: pickValue(['before', 'after'], index),
    }))
  const createRows = (createValues) =>
    createList(rowCount, (index) => ({
      id: `row-${index}`,
      createdAt: TIMESTAMP,
      photos: createPhotos(index),
      ...createValues(index),
    }))
  const visit = {
    date: DATE,
    verified: true,
    showToClient: true,
    createdByName: 'Meera Joshi',
    voiceNotes: [],
  }
  const payment = {
    feeStageId: 'row-0',
    amount: '125000.00',
    paidOn: DATE,
    method: 'upi',
    reference: 'UTR 4471',
  }
  const fees = createRows((index) => ({
    title: getText(index),
    dueDate: DATE,
    amount: '12500000.00',
    paidAmount: '125000.00',
    balance: '12375000.00',
    isOverdue: index % 2 === 0,
    overdueDays: 1,
  }))
  const decisions = createRows((index) => ({
    itemType: 'extra_work',
    itemId: 'item',
    itemVersion: index + 1,
    itemTitle: 'Pantry shelving',
    outcome: pickValue(['change', 'approve'], index),
    comment: getText(index),
    responderName: TYPED_NAME,
    channel: pickValue(['client_link', 'whatsapp'], index),
    recordedByName: pickValue(['', 'Meera Joshi'], index),
    sentAt: TIMESTAMP,
    snapshot: {
      description: 'Pantry shelving',
      cost: '-5000.00',
      currency: 'INR',
      days: 3,
      photos: createPhotos(index).map(({ id }) => ({ id, sha256: computeHash(id) })),
    },
  }))
  const longText = createList(rowCount, getText).join('\n')

  return {
    visit: { visit: { ...visit, note: longText, photos: createPhotos(0) } },
    project: {
      period: { startDate: '2026-12-12', endDate: '2027-01-10' },
      stages: createRows(() => ({
        title: 'Joinery',
        area: 'Kitchen',
        endDate: DATE,
        status: 'signed_off',
      })).slice(0, 5),
      visits: createRows((index) => ({ ...visit, note: getText(index) })),
      decisions: decisions.slice(0, 5),
    },
    feeStatement: {
      fees,
      payments: createRows((index) => ({
        ...payment,
        feeStageId: `row-${index}`,
        receiptNo: String(index + 1).padStart(4, '0'),
        voidedAt: index === 1 ? TIMESTAMP : null,
      })),
      summary: { total: '12500000.00', paid: '125000.00', balance: '12375000.00', overdue: '12375000.00' },
    },
    receipt: {
      payment: {
        ...payment,
        receiptNo: '0012',
        voidedAt: rowCount > 1 ? TIMESTAMP : null,
        voidReason: 'Cheque returned',
      },
      fees,
    },
    drawingRegister: {
      drawings: createRows((index) => ({
        number: `AR/GF/${index + 1}`,
        title: getText(index),
        currentRevisionId: `row-${index}`,
      })),
      revisions: createRows((index) => ({
        drawingId: `row-${index}`,
        label: 'B',
        approvalStatus: pickValue(['approved', 'change_requested'], index),
        isOnSite: index % 2 === 0,
        releasedAt: TIMESTAMP,
      })),
      entries: createRows((index) => ({
        drawingNumber: `AR/GF/${index + 1}`,
        drawingTitle: getText(index),
        revisionLabel: 'A',
        newerLabel: pickValue(['B', null], index),
        isOutdated: index % 2 === 0,
        recipient: 'Ramesh Patil',
        company: TYPED_NAME,
        issuedOn: DATE,
      })),
    },
    extraWork: {
      item: {
        id: 'item',
        description: SENTENCE_BY_LANGUAGE[language],
        cost: '-5000.00',
        days: 3,
        approvalStatus: 'sent',
        itemVersion: rowCount + 1,
        photos: createPhotos(0),
      },
      decisions,
    },
    contractorSheet: {
      specs: createRows((index) => ({
        approvalStatus: 'approved',
        code: `VN-${index + 1}`,
        title: 'Rosewood veneer',
        description: getText(index),
        location: 'Living room',
      })),
    },
    snagList: {
      assigneeKey: null,
      includesClosed: true,
      snags: createRows((index) => ({
        number: index + 1,
        title: getText(index),
        assignee: pickValue([TYPED_NAME, ''], index),
        status: pickValue(['closed', 'open', 'fixed'], index),
        closedAt: TIMESTAMP,
      })),
    },
    approvalRecord: { decisions },
  }
}

/** Returns the HTML of the document `type` with `rowCount` rows of `photoCount` photos, taken from `imageUris`. */
function renderSample(
  type,
  { language, rowCount, photoCount = 0, imageUris = [], projectName = 'Baner Residence' },
) {
  const context = createReportContext({
    i18n: createI18n(),
    studio: {
      name: 'Northlight Design',
      language,
      currency: 'INR',
      timeZone: 'Asia/Kolkata',
      countryCode: 'IN',
    },
    plan: { features: [] },
    project: {
      name: projectName,
      clientName: TYPED_NAME,
      address: '14 Pancard Club Road, Baner, Pune',
    },
    now: '2027-01-10T06:00:00Z',
  })
  const data = buildDataByType({ language, rowCount, photoCount })[type]
  const imageUriById = new Map(
    listReportPhotos(type, context, data).map(({ photo }, index) => [photo.id, pickValue(imageUris, index)]),
  )
  return renderReport(type, context, data, { imageUriById, supportsPageRule: true }).html
}

module.exports = { TYPED_NAME, renderSample }
