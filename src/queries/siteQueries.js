import { compareDates } from '../utils/dates'
import { useRecord, useRecords } from './records'

export const QUERY_STATUSES = ['overdue', 'open', 'answered']

/** Reads `answer` instead of the server's `status`, which an unsent answer has not changed yet. */
export function getQueryStatus({ answer, isOverdue }) {
  if (answer) return 'answered'
  return isOverdue ? 'overdue' : 'open'
}

function compareByUrgency(first, second) {
  if (Boolean(first.answer) !== Boolean(second.answer)) return first.answer ? 1 : -1
  const dateOrder = compareDates(first.neededBy, second.neededBy)
  return first.answer ? -dateOrder : dateOrder
}

/** @type {import('./records').Resource} */
export const siteQueryResource = {
  name: 'queries',
  photoParentType: 'query',
  getTitle: (siteQuery) => siteQuery.question,
  defaults: { isOverdue: false, answer: '', answeredByName: '', answeredAt: null },
  compare: compareByUrgency,
}

/** Returns a project's open queries, earliest `neededBy` first, then its answered ones, latest first. */
export const useSiteQueries = (projectId) => useRecords(siteQueryResource, projectId)

export const useSiteQuery = (projectId, id) => useRecord(siteQueryResource, projectId, id)
