import {
  getStatusTone,
  renderCaption,
  renderSection,
  renderStatus,
  renderStrong,
  renderTable,
  renderText,
  renderTotals,
} from '../parts'

function renderDrawings({ t, getDate, formatShortDate }, drawings, revisions) {
  const revisionById = new Map(revisions.map((revision) => [revision.id, revision]))
  const onSiteByDrawingId = new Map(
    revisions.filter(({ isOnSite }) => isOnSite).map((revision) => [revision.drawingId, revision]),
  )
  const renderLabel = ({ label }) => renderText(t('reports.drawings.revision', { label }))

  function renderLatest({ currentRevisionId }) {
    const revision = revisionById.get(currentRevisionId)
    if (!revision) return renderCaption(t('reports.drawings.noRevision'))
    const status = revision.approvalStatus
    return [renderLabel(revision), renderStatus(t(`approvals.statuses.${status}`), getStatusTone(status))]
  }

  function renderOnSite({ id }) {
    const revision = onSiteByDrawingId.get(id)
    if (!revision) return renderCaption(t('reports.drawings.notReleased'))
    return [renderLabel(revision), renderCaption(formatShortDate(getDate(revision.releasedAt)))]
  }

  return renderTable(drawings, t('reports.drawings.empty'), [
    {
      label: t('approvals.fields.number'),
      widthPercent: 18,
      renderCell: ({ number }) => renderStrong(number),
    },
    { label: t('approvals.fields.title'), renderCell: ({ title }) => renderText(title) },
    { label: t('reports.drawings.latest'), widthPercent: 20, renderCell: renderLatest },
    { label: t('reports.drawings.onSite'), widthPercent: 20, renderCell: renderOnSite },
  ])
}

const renderEntries = ({ t, formatShortDate }, entries) =>
  renderTable(entries, t('reports.drawings.noEntries'), [
    { label: t('reports.date'), widthPercent: 18, renderCell: ({ issuedOn }) => formatShortDate(issuedOn) },
    {
      label: t('reports.itemTypes.revision'),
      renderCell: (entry) => [renderStrong(entry.drawingNumber), renderText(entry.drawingTitle)],
    },
    {
      label: t('reports.drawings.recipient'),
      widthPercent: 26,
      renderCell: ({ recipient, company }) => [renderText(recipient), renderCaption(company)],
    },
    {
      label: t('approvals.fields.label'),
      widthPercent: 20,
      renderCell: ({ revisionLabel, newerLabel, isOutdated }) => [
        renderText(t('reports.drawings.revision', { label: revisionLabel })),
        newerLabel &&
          renderStatus(
            t('reports.drawings.replacedBy', { label: newerLabel }),
            isOutdated ? 'danger' : 'muted',
          ),
      ],
    },
  ])

export function renderDrawingRegister(context, { drawings, revisions, entries }) {
  const { t } = context
  return {
    subtitle: t('reports.drawings.subtitle'),
    body: [
      renderTotals([
        { label: t('reports.drawings.title'), value: drawings.length },
        { label: t('reports.drawings.onSite'), value: revisions.filter(({ isOnSite }) => isOnSite).length },
        {
          label: t('reports.drawings.outdated'),
          value: entries.filter(({ isOutdated }) => isOutdated).length,
        },
      ]),
      renderSection(t('reports.drawings.title'), renderDrawings(context, drawings, revisions)),
      renderSection(t('reports.drawings.entries'), renderEntries(context, entries)),
    ],
    closingNote: t('reports.drawings.closing'),
  }
}
