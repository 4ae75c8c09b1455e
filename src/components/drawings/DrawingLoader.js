import { useTranslation } from 'react-i18next'
import { useDrawing } from '../../queries/drawings'
import { useDrawingRevisions } from '../../queries/revisions'
import RecordLoader from '../records/RecordLoader'

/** Renders `children({ drawing, revisions, project })` once all three have loaded. `revisions` is newest first. */
export default function DrawingLoader({ projectId, drawingId, children }) {
  const { t } = useTranslation()
  const drawingQuery = useDrawing(projectId, drawingId)
  const revisionsQuery = useDrawingRevisions(projectId, drawingId)

  return (
    <RecordLoader
      title={t('drawings.drawing')}
      projectId={projectId}
      query={drawingQuery.data ? revisionsQuery : drawingQuery}
    >
      {(revisions, project) => children({ drawing: drawingQuery.data, revisions, project })}
    </RecordLoader>
  )
}
