import { APPROVABLE_DEFAULTS, useApprovableRecord, useApprovableRecords } from './approvableRecords'

/** @type {import('./records').Resource} */
export const specResource = {
  name: 'specs',
  photoParentType: 'spec',
  getTitle: (spec) => `${spec.code} ${spec.title}`.trim(),
  defaults: { ...APPROVABLE_DEFAULTS, status: 'proposed' },
  compare: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
}

export const useSpecs = (projectId) => useApprovableRecords(specResource, projectId)

export const useSpec = (projectId, id) => useApprovableRecord(specResource, projectId, id)
