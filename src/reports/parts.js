import { markup } from './markup'

const PHOTO_GAP_PERCENT = 2
const TONE_BY_STATUS = {
  approve: 'success',
  approved: 'success',
  signed_off: 'success',
  closed: 'success',
  sent: 'warning',
  awaiting_signoff: 'warning',
  fixed: 'warning',
  change: 'danger',
  change_requested: 'danger',
  open: 'danger',
}

export const getStatusTone = (status) => TONE_BY_STATUS[status] ?? 'muted'

export const renderStatus = (label, tone) => markup`<p class="status ${tone}">${label}</p>`

export const renderText = (text) => text && markup`<p>${text}</p>`

export const renderStrong = (text) => text && markup`<p><b>${text}</b></p>`

export const renderCaption = (text) => text && markup`<small>${text}</small>`

export const renderProse = (text) => text && markup`<p class="prose">${text}</p>`

export const renderEmpty = (text) => markup`<p class="empty">${text}</p>`

export const renderSection = (title, content) => markup`<h2>${title}</h2>${content}`

export const renderNotice = (tone, title, text) =>
  markup`<div class="notice ${tone}"><h3>${title}</h3>${renderText(text)}</div>`

export const renderSignatures = (labels) => markup`<div class="signatures">${labels.map(renderCaption)}</div>`

/** Renders those `facts` of `{ label, value, isHash }` that have a value, styled by `className`. */
export function renderFacts(className, facts) {
  const renderFact = ({ label, value, isHash }) =>
    markup`<div><dt>${label}</dt><dd class="${isHash && 'hash'}">${value}</dd></div>`
  return markup`<dl class="${className}">${facts.filter(({ value }) => value || value === 0).map(renderFact)}</dl>`
}

export const renderTotals = (facts) => renderFacts('columns totals', facts)

/** `columns` are `{ label, widthPercent, isNumeric, renderCell(record) }`. One may omit `widthPercent`. */
export function renderTable(records, emptyText, columns) {
  if (records.length === 0) return renderEmpty(emptyText)
  function renderHeader({ label, widthPercent, isNumeric }) {
    const width = widthPercent ? `${widthPercent}%` : 'auto'
    return markup`<th class="${isNumeric && 'numeric'}" style="width: ${width}">${label}</th>`
  }
  const renderCells = (record) =>
    columns.map(
      ({ isNumeric, renderCell }) => markup`<td class="${isNumeric && 'numeric'}">${renderCell(record)}</td>`,
    )
  return markup`<table>
    <thead><tr>${columns.map(renderHeader)}</tr></thead>
    <tbody>${records.map((record) => markup`<tr>${renderCells(record)}</tr>`)}</tbody>
  </table>`
}

/** Renders `photos` uncropped, in rows of `columnCount`. `size` is `small` or `large`, which is numbered. */
export function renderPhotos({ t, getImageUri }, photos, { columnCount, size = 'small' }) {
  const widthPercent = (100 - PHOTO_GAP_PERCENT * (columnCount - 1)) / columnCount
  const figures = photos.map((photo, index) => {
    const uri = getImageUri(photo, size)
    const image = uri
      ? markup`<img src="${uri}" alt="" />`
      : markup`<span>${t('reports.photoMissing')}</span>`
    const caption = t('photos.position', { number: index + 1, count: photos.length })
    return markup`<figure class="${size}" style="width: ${widthPercent}%">
      <div class="frame">${image}</div>
      ${size === 'large' && markup`<figcaption>${caption}</figcaption>`}
    </figure>`
  })
  return Array.from(
    { length: Math.ceil(figures.length / columnCount) },
    (_, rowIndex) =>
      markup`<div class="photo-row">${figures.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}</div>`,
  )
}

export const renderPhotoSection = (context, photos) =>
  photos.length > 0 &&
  renderSection(context.t('reports.photos'), renderPhotos(context, photos, { columnCount: 2, size: 'large' }))
