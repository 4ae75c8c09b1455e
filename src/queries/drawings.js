import { hasApprovedStatus, useApprovedValues } from './approvableRecords'
import { useRecord, useRecords } from './records'
import { useRecordWrites } from './recordWrites'
import { useRevisions } from './revisions'

const naturalOrder = new Intl.Collator('en', { numeric: true })

/** @type {import('./records').Resource} */
export const drawingResource = {
  name: 'drawings',
  getTitle: ({ number, title }) => `${number} ${title}`.trim(),
  defaults: { number: '', currentRevisionId: null },
  compare: (first, second) =>
    naturalOrder.compare(first.number, second.number) || naturalOrder.compare(first.title, second.title),
}

/** A drawing has no approval of its own: that of its current revision covers its title and number. */
function useApprovedNames(projectId) {
  const { data: revisions = [] } = useRevisions(projectId)
  return useApprovedValues(drawingResource, projectId, ({ currentRevisionId }) =>
    revisions.some((revision) => revision.id === currentRevisionId && hasApprovedStatus(revision)),
  )
}

/** Returns a project's drawings by number, with A-2 before A-10. An unsent edit never replaces approved values. */
export function useDrawings(projectId) {
  const query = useRecords(drawingResource, projectId)
  const restoreApprovedNames = useApprovedNames(projectId)
  return { ...query, data: query.data?.map(restoreApprovedNames) }
}

export function useDrawing(projectId, id) {
  const query = useRecord(drawingResource, projectId, id)
  const restoreApprovedNames = useApprovedNames(projectId)
  return { ...query, data: restoreApprovedNames(query.data) }
}

export const useDrawingWrites = () => useRecordWrites(drawingResource)
