import { selectStudioPhotos } from '../../components/lists/itemPhotos'
import { renderPhotos, renderSection, renderStrong, renderTable, renderText } from '../parts'

const naturalOrder = new Intl.Collator('en', { numeric: true })

/** Prints only the approved `specs`, with the photos that their approval covers. */
export function renderContractorSheet(context, { specs }) {
  const { t } = context
  const approvedSpecs = specs
    .filter(({ approvalStatus }) => approvalStatus === 'approved')
    .sort((first, second) => naturalOrder.compare(first.code, second.code))
  const hasSamples = approvedSpecs.some((spec) => selectStudioPhotos(spec).length > 0)
  const sampleColumn = {
    label: t('reports.specs.sample'),
    widthPercent: 24,
    renderCell: (spec) => renderPhotos(context, selectStudioPhotos(spec).slice(0, 1), { columnCount: 1 }),
  }

  const table = renderTable(approvedSpecs, t('reports.specs.empty'), [
    ...(hasSamples ? [sampleColumn] : []),
    { label: t('approvals.fields.code'), widthPercent: 13, renderCell: ({ code }) => renderStrong(code) },
    {
      label: t('reports.specs.item'),
      renderCell: (spec) => [
        renderStrong(spec.title),
        renderText(spec.description),
        renderPhotos(context, selectStudioPhotos(spec).slice(1), { columnCount: 3 }),
      ],
    },
    {
      label: t('approvals.fields.location'),
      widthPercent: 19,
      renderCell: (spec) => renderText(spec.location),
    },
  ])

  return {
    subtitle: t('reports.specs.subtitle'),
    body: renderSection(t('reports.specs.count', { count: approvedSpecs.length }), table),
    closingNote: t('reports.specs.closing'),
  }
}
