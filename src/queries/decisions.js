import { useRecords } from './records'

/** @type {import('./records').Resource} */
const decisionResource = {
  name: 'decisions',
  getTitle: (decision) => decision.itemTitle,
  compare: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
}

/** Returns a project's decisions, newest first. */
export const useDecisions = (projectId) => useRecords(decisionResource, projectId)

export function useItemDecisions(itemType, item) {
  const query = useDecisions(item.projectId)
  const isOnItem = (decision) => decision.itemType === itemType && decision.itemId === item.id
  return { ...query, data: query.data?.filter(isOnItem) }
}

/** Returns one decision from its project's list, because the API has no route for a single one. */
export function useDecision(projectId, id) {
  const query = useDecisions(projectId)
  const isMissing = query.data && !query.isFetching
  return {
    ...query,
    data: query.data?.find((decision) => decision.id === id) ?? (isMissing ? null : undefined),
  }
}
