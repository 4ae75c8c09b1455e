import { compareDates } from '../../utils/dates'
import { describeChannel, renderOutcome, sortOldestFirst } from '../decisions'
import {
  getStatusTone,
  renderCaption,
  renderPhotos,
  renderSection,
  renderStatus,
  renderStrong,
  renderTable,
  renderText,
  renderTotals,
} from '../parts'

const PHOTOS_PER_VISIT = 3

const renderStages = ({ t, formatShortDate }, stages) =>
  renderTable(stages, t('reports.progress.noStages'), [
    {
      label: t('reports.itemTypes.stage'),
      renderCell: ({ title, area }) => [renderStrong(title), renderCaption(area)],
    },
    ...['startDate', 'endDate'].map((name) => ({
      label: t(`approvals.fields.${name}`),
      widthPercent: 19,
      renderCell: (stage) => formatShortDate(stage[name]) ?? '–',
    })),
    {
      label: t('reports.status'),
      widthPercent: 21,
      renderCell: ({ status }) => renderStatus(t(`stages.statuses.${status}`), getStatusTone(status)),
    },
  ])

function renderVisits(context, visits) {
  const { t, formatShortDate } = context
  return renderTable(visits, t('reports.progress.noVisits'), [
    {
      label: t('reports.date'),
      widthPercent: 21,
      renderCell: (visit) => [
        renderStrong(formatShortDate(visit.date)),
        renderCaption(visit.createdByName),
        visit.verified && renderStatus(t('reports.visits.verified'), 'success'),
      ],
    },
    {
      label: t('reports.visits.notes'),
      renderCell: ({ note, photos }) => [
        renderText(note),
        renderPhotos(context, photos.slice(0, PHOTOS_PER_VISIT), { columnCount: PHOTOS_PER_VISIT }),
        photos.length > PHOTOS_PER_VISIT &&
          renderCaption(t('reports.progress.morePhotos', { count: photos.length - PHOTOS_PER_VISIT })),
      ],
    },
  ])
}

const renderDecisions = ({ t, getDate, formatShortDate }, decisions) =>
  renderTable(sortOldestFirst(decisions), t('reports.progress.noDecisions'), [
    {
      label: t('reports.date'),
      widthPercent: 21,
      renderCell: ({ createdAt }) => renderStrong(formatShortDate(getDate(createdAt))),
    },
    {
      label: t('reports.specs.item'),
      renderCell: ({ itemTitle, itemType }) => [
        renderText(itemTitle),
        renderCaption(t(`reports.itemTypes.${itemType}`)),
      ],
    },
    {
      label: t('approvals.responder'),
      widthPercent: 24,
      renderCell: (decision) => [
        renderText(decision.responderName),
        renderCaption(describeChannel(t, decision)),
      ],
    },
    {
      label: t('approvals.decision'),
      widthPercent: 21,
      renderCell: (decision) => renderOutcome(t, decision),
    },
  ])

/** Has only what the client page shows of visits. A null `period.startDate` means the whole project. */
export function renderProjectReport(context, { period, stages, visits, decisions }) {
  const { t, getDate, formatDate } = context
  const { startDate, endDate } = period
  const isInPeriod = (date) => (!startDate || date >= startDate) && date <= endDate
  const periodVisits = visits
    .filter(({ showToClient, date }) => showToClient && isInPeriod(date))
    .sort((first, second) => compareDates(first.date, second.date))
  const periodDecisions = decisions.filter(({ createdAt }) => isInPeriod(getDate(createdAt)))
  const signedOffCount = stages.filter(({ status }) => status === 'signed_off').length

  return {
    reference: endDate,
    subtitle: startDate
      ? `${formatDate(startDate)} – ${formatDate(endDate)}`
      : t('reports.progress.until', { date: formatDate(endDate) }),
    body: [
      renderTotals([
        { label: t('reports.progress.signedOff'), value: `${signedOffCount} / ${stages.length}` },
        { label: t('reports.progress.visits'), value: periodVisits.length },
        { label: t('reports.decisions.title'), value: periodDecisions.length },
      ]),
      renderSection(t('reports.progress.stages'), renderStages(context, stages)),
      renderSection(t('reports.progress.visits'), renderVisits(context, periodVisits)),
      renderSection(t('reports.decisions.title'), renderDecisions(context, periodDecisions)),
    ],
  }
}
