import { useRecord, useRecords } from './records'

function compareByUrgency(first, second) {
  if (first.status !== second.status) return first.status === 'open' ? -1 : 1
  const dateOrder = first.neededBy.localeCompare(second.neededBy)
  return first.status === 'open' ? dateOrder : -dateOrder
}

/** @type {import('./records').Resource} */
export const siteQueryResource = {
  name: 'queries',
  photoParentType: 'query',
  getTitle: (siteQuery) => siteQuery.question,
  defaults: { status: 'open', isOverdue: false, answer: '', answeredByName: '', answeredAt: null },
  compare: compareByUrgency,
}

/** Returns a project's open queries, earliest `neededBy` first, then its answered ones, latest first. */
export const useSiteQueries = (projectId) => useRecords(siteQueryResource, projectId)

export const useSiteQuery = (projectId, id) => useRecord(siteQueryResource, projectId, id)
