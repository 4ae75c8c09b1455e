import { useRecord, useRecords } from './records'

/** @type {import('./records').Resource} */
export const visitResource = {
  name: 'visits',
  photoParentType: 'visit',
  isPaged: true,
  getTitle: (visit) => visit.note,
  defaults: { verified: false, unverifiedReason: '' },
  compare: (first, second) =>
    second.date.localeCompare(first.date) || Date.parse(second.createdAt) - Date.parse(first.createdAt),
}

export const useVisits = (projectId) => useRecords(visitResource, projectId)

export const useVisit = (projectId, id) => useRecord(visitResource, projectId, id)
