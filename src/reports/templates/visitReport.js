import {
  renderCaption,
  renderEmpty,
  renderFacts,
  renderPhotoSection,
  renderProse,
  renderSection,
  renderStatus,
} from '../parts'

function describeLocation(t, visit) {
  if (visit.verified) return renderStatus(t('reports.visits.verified'), 'success')
  return t(visit.sync?.isNew ? 'reports.visits.notChecked' : 'reports.visits.notVerified')
}

export function renderVisitReport(context, { visit }) {
  const { t, formatDate } = context
  const voiceNotes = visit.voiceNotes.map(({ transcript }) => [
    renderCaption(t(transcript ? 'reports.visits.transcript' : 'reports.visits.noTranscript')),
    renderProse(transcript),
  ])
  const hasText = visit.note || voiceNotes.length > 0

  return {
    reference: visit.date,
    subtitle: formatDate(visit.date, { weekday: 'long' }),
    body: [
      renderFacts('columns', [
        { label: t('reports.visits.author'), value: visit.createdByName },
        { label: t('reports.visits.location'), value: describeLocation(t, visit) },
        { label: t('reports.photos'), value: visit.photos.length },
      ]),
      renderSection(
        t('reports.visits.notes'),
        hasText ? [renderProse(visit.note), voiceNotes] : renderEmpty(t('reports.visits.noNote')),
      ),
      renderPhotoSection(context, visit.photos),
    ],
    closingNote: visit.sync && t('reports.unsentNote'),
  }
}
