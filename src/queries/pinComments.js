import { useRecords } from './records'
import { useRecordWrites } from './recordWrites'

/** @type {import('./records').Resource} */
const pinCommentResource = {
  name: 'pin-comments',
  getTitle: (comment) => comment.text,
  compare: (first, second) => first.number - second.number,
}

/** Returns a project's pin comments by pin number. */
export const usePinComments = (projectId) => useRecords(pinCommentResource, projectId)

export function useRevisionComments(revision) {
  const query = usePinComments(revision.projectId)
  return { ...query, data: query.data?.filter((comment) => comment.revisionId === revision.id) }
}

export const usePinCommentWrites = () => useRecordWrites(pinCommentResource)
