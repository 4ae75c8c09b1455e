import { createDocumentFormat } from '../hooks/useDocumentFormat'
import { createFormat } from '../hooks/useFormat'
import { renderLayout } from './layout'
import { renderApprovalRecord } from './templates/approvalRecord'
import { renderContractorSheet } from './templates/contractorSheet'
import { renderDrawingRegister } from './templates/drawingRegister'
import { renderExtraWorkNote } from './templates/extraWorkNote'
import { renderFeeStatement } from './templates/feeStatement'
import { renderProjectReport } from './templates/projectReport'
import { renderReceipt } from './templates/receipt'
import { renderSnagList } from './templates/snagList'
import { renderVisitReport } from './templates/visitReport'

// With the longest title, these keep a file name within what `sanitizeFileName` preserves.
const MAX_PROJECT_NAME_LENGTH = 28
const MAX_REFERENCE_LENGTH = 20

/** A template is `(context, data) => ({ subtitle, body, closingNote, reference })`. `reference` ends the file name. */
const TEMPLATE_BY_TYPE = {
  visit: renderVisitReport,
  project: renderProjectReport,
  feeStatement: renderFeeStatement,
  receipt: renderReceipt,
  drawingRegister: renderDrawingRegister,
  extraWork: renderExtraWorkNote,
  contractorSheet: renderContractorSheet,
  snagList: renderSnagList,
  approvalRecord: renderApprovalRecord,
}

export const REPORT_TYPES = Object.keys(TEMPLATE_BY_TYPE)

const truncateText = (text, length) => [...text].slice(0, length).join('').trim()

/** Returns what every template reads besides its data, in the studio's language. */
export function createReportContext({ i18n, studio, plan, project, now }) {
  const t = i18n.getFixedT(studio.language)
  const format = createFormat({ t, language: studio.language, studio })
  const documentFormat = createDocumentFormat({ t, format, timeZone: studio.timeZone })
  return {
    ...documentFormat,
    studio,
    project,
    hasBranding: plan.features.includes('branding'),
    issueDate: format.getDate(now),
    getDate: format.getDate,
    formatShortDate: (date) => documentFormat.formatDate(date, { month: 'short' }),
  }
}

/** Returns each `{ photo, size }` that the document shows, by running its template without images. */
export function listReportPhotos(type, context, data) {
  const requestById = new Map()
  function recordPhoto(photo, size) {
    if (requestById.get(photo.id)?.size !== 'large') requestById.set(photo.id, { photo, size })
    return null
  }
  TEMPLATE_BY_TYPE[type]({ ...context, getImageUri: recordPhoto }, data)
  return [...requestById.values()]
}

/** Returns `{ html, fileName }`. A photo that `imageUriById` lacks is stated as missing. */
export function renderReport(type, context, data, { imageUriById, logoUri, supportsPageRule }) {
  const title = context.t(`reports.titles.${type}`)
  const getImageUri = (photo) => imageUriById.get(photo.id)
  const { reference = context.issueDate, ...content } = TEMPLATE_BY_TYPE[type](
    { ...context, getImageUri },
    data,
  )
  const nameParts = [
    title,
    truncateText(context.project.name, MAX_PROJECT_NAME_LENGTH),
    truncateText(reference, MAX_REFERENCE_LENGTH),
  ]
  return {
    html: renderLayout({ ...context, logoUri, supportsPageRule }, { title, ...content }),
    fileName: `${nameParts.join(' - ')}.pdf`,
  }
}
