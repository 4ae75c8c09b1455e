import { selectAfterPhotos, selectBeforePhotos } from '../../components/snags/snagPhotos'
import { joinWithDots } from '../../utils/text'
import {
  getStatusTone,
  renderCaption,
  renderEmpty,
  renderPhotos,
  renderSection,
  renderStatus,
  renderStrong,
  renderTable,
  renderText,
  renderTotals,
} from '../parts'

/** Returns `{ key, name, snags }` per assignee, ignoring case and spacing. The unassigned group is last. */
export function groupByAssignee(snags) {
  const groupByKey = new Map()
  for (const snag of snags) {
    const name = snag.assignee.trim().replace(/\s+/g, ' ')
    const key = name.toLowerCase()
    if (!groupByKey.has(key)) groupByKey.set(key, { key, name, snags: [] })
    groupByKey.get(key).snags.push(snag)
  }
  return [...groupByKey.values()].sort(
    (first, second) => Number(!first.key) - Number(!second.key) || first.key.localeCompare(second.key),
  )
}

/** A snag that is not uploaded has no number yet, and goes last. */
const compareNumbers = (first, second) =>
  (first.number ?? Number.MAX_SAFE_INTEGER) - (second.number ?? Number.MAX_SAFE_INTEGER)

function renderSnags(context, snags, assigneeName) {
  const { t, getDate, formatShortDate } = context
  const describeDate = (key, time) => time && t(key, { date: formatShortDate(getDate(time)) })
  const createPhotoColumn = (label, selectPhotos, widthPercent) => ({
    label,
    widthPercent,
    renderCell(snag) {
      const photos = selectPhotos(snag)
      if (photos.length === 0) return renderCaption(t('reports.snags.noPhoto'))
      return renderPhotos(context, photos, { columnCount: photos.length > 2 ? 2 : 1 })
    },
  })

  return renderTable(snags, t('reports.snags.empty'), [
    {
      label: t('reports.snags.number'),
      widthPercent: 7,
      renderCell: ({ number }) => renderStrong(number ?? '–'),
    },
    {
      // The header repeats, so that every page names its assignee.
      label: joinWithDots(t('reports.snags.snag'), assigneeName),
      renderCell: ({ title, status, createdAt, closedAt }) => [
        renderText(title),
        renderStatus(t(`snags.statuses.${status}`), getStatusTone(status)),
        renderCaption(describeDate('reports.snags.raisedOn', createdAt)),
        status === 'closed' && renderCaption(describeDate('reports.snags.closedOn', closedAt)),
      ],
    },
    // The last column has no padding, so these widths give both photos the same size.
    createPhotoColumn(t('reports.snags.before'), selectBeforePhotos, 28),
    createPhotoColumn(t('reports.snags.after'), selectAfterPhotos, 26),
  ])
}

/** A null `assigneeKey` lists every assignee. */
export function renderSnagList(context, { snags, assigneeKey, includesClosed }) {
  const { t } = context
  const getName = (group) => group.name || t('reports.snags.unassigned')
  const isListed = ({ status }) => includesClosed || status !== 'closed'
  const allGroups = groupByAssignee(snags)
  const chosenGroup = allGroups.find(({ key }) => key === assigneeKey)
  const groups = allGroups
    .filter(({ key }) => assigneeKey === null || key === assigneeKey)
    .map((group) => ({ ...group, snags: group.snags.filter(isListed).sort(compareNumbers) }))
    .filter((group) => group.snags.length > 0)
  const listedSnags = groups.flatMap((group) => group.snags)
  const countStatus = (status) => ({
    label: t(`snags.statuses.${status}`),
    value: isListed({ status }) && listedSnags.filter((snag) => snag.status === status).length,
  })

  return {
    reference: chosenGroup && getName(chosenGroup),
    subtitle: chosenGroup ? getName(chosenGroup) : t('reports.snags.allAssignees'),
    body: [
      renderTotals(['open', 'fixed', 'closed'].map(countStatus)),
      groups.length === 0 && renderEmpty(t('reports.snags.empty')),
      groups.map((group) => renderSection(getName(group), renderSnags(context, group.snags, getName(group)))),
    ],
    closingNote: listedSnags.some(({ sync }) => sync) && t('reports.unsentNote'),
  }
}
