import { useDrawings } from '../../queries/drawings'
import { usePinComments } from '../../queries/pinComments'
import { useRegisterEntries } from '../../queries/registerEntries'
import { useRevisions } from '../../queries/revisions'

function groupBy(records, field) {
  const recordsByKey = {}
  for (const record of records) (recordsByKey[record[field]] ??= []).push(record)
  return recordsByKey
}

/** Returns each drawing with its `newestRevision`, `onSiteRevision`, `commentCount` and register `entries`. */
function summarizeDrawings({ drawings, revisions = [], comments = [], entries = [] }) {
  const revisionsByDrawingId = groupBy(revisions, 'drawingId')
  const commentsByRevisionId = groupBy(comments, 'revisionId')
  const entriesByDrawingId = groupBy(entries, 'drawingId')

  return drawings.map((drawing) => {
    const drawingRevisions = revisionsByDrawingId[drawing.id] ?? []
    const [newestRevision] = drawingRevisions
    return {
      ...drawing,
      newestRevision,
      onSiteRevision: drawingRevisions.find((revision) => revision.isOnSite),
      commentCount: commentsByRevisionId[newestRevision?.id]?.length ?? 0,
      entries: entriesByDrawingId[drawing.id] ?? [],
    }
  })
}

/** Returns a project's summarised drawings as one query. The register needs `isRegisterRequired`. */
export function useDrawingSummaries(projectId, { isRegisterRequired } = {}) {
  const queries = [
    useDrawings(projectId),
    useRevisions(projectId),
    usePinComments(projectId),
    useRegisterEntries(projectId),
  ]
  const [drawings, revisions, comments, entries] = queries.map((query) => query.data)
  const isReady = Boolean(drawings && revisions && (entries || !isRegisterRequired))

  return {
    data: isReady ? summarizeDrawings({ drawings, revisions, comments, entries }) : undefined,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  }
}
