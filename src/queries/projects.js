import { useRecord, useRecords } from './records'
import { useRecordWrites } from './recordWrites'

const getChangeTime = (project) => Date.parse(project.updatedAt ?? project.createdAt)

/** @type {import('./records').Resource} */
export const projectResource = {
  name: 'projects',
  getTitle: (project) => project.name,
  defaults: { status: 'active', waitingCount: 0, pinLat: null, pinLng: null, readOnlyReason: null },
  compare: (first, second) => getChangeTime(second) - getChangeTime(first),
}

/** Returns every project of the studio, most recently changed first. */
export const useProjects = () => useRecords(projectResource)

export const useProject = (id) => useRecord(projectResource, undefined, id)

export const useProjectWrites = () => useRecordWrites(projectResource)
