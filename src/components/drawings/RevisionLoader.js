import { useTranslation } from 'react-i18next'
import { useDrawings } from '../../queries/drawings'
import { useRevision } from '../../queries/revisions'
import RecordLoader from '../records/RecordLoader'

/** Renders `children({ drawing, revision, project })` for a `route` whose `id` is a revision's. */
export default function RevisionLoader({ route, children }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  const revisionQuery = useRevision(projectId, id)
  const drawingsQuery = useDrawings(projectId)
  const revision = revisionQuery.data
  const drawing =
    drawingsQuery.data && (drawingsQuery.data.find((each) => each.id === revision?.drawingId) ?? null)

  return (
    <RecordLoader
      title={t('drawings.drawing')}
      projectId={projectId}
      query={revision ? { ...drawingsQuery, data: drawing } : revisionQuery}
    >
      {(_, project) => children({ drawing, revision, project })}
    </RecordLoader>
  )
}
