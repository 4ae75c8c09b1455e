import { useRecord, useRecords } from './records'
import { useRecordWrites } from './recordWrites'

export const SNAG_STATUSES = ['open', 'fixed', 'closed']
const STATUS_BY_ACTION = { fix: 'fixed', close: 'closed', reopen: 'open' }

/** @type {import('./records').Resource} */
export const snagResource = {
  name: 'snags',
  photoParentType: 'snag',
  getTitle: (snag) => snag.title,
  defaults: { number: null, status: 'open', closedAt: null },
  compare: (first, second) =>
    SNAG_STATUSES.indexOf(first.status) - SNAG_STATUSES.indexOf(second.status) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt),
}

/** Returns a project's snags: open, then fixed, then closed, each newest first. */
export const useSnags = (projectId) => useRecords(snagResource, projectId)

export const useSnag = (projectId, id) => useRecord(snagResource, projectId, id)

export function useSnagWrites() {
  const { updateRecord, queueAction } = useRecordWrites(snagResource)
  return {
    addPhoto: (snag, photo) => updateRecord(snag, {}, { addedPhotos: [photo] }),
    /** `action` is `fix`, `close` or `reopen`. */
    changeStatus: (snag, action) =>
      queueAction(snag, action, { localValues: { status: STATUS_BY_ACTION[action], closedAt: null } }),
  }
}
