import { APPROVABLE_DEFAULTS, useApprovableRecord, useApprovableRecords } from './approvableRecords'
import { useRecordWrites } from './recordWrites'

/** @type {import('./records').Resource} */
export const stageResource = {
  name: 'stages',
  photoParentType: 'stage',
  getTitle: (stage) => stage.title,
  // The server gives a new stage the last position.
  defaults: { ...APPROVABLE_DEFAULTS, status: 'planned', order: Number.MAX_SAFE_INTEGER },
  unlockedFields: ['order'],
  compare: (first, second) =>
    first.order - second.order || Date.parse(first.createdAt) - Date.parse(second.createdAt),
}

export const useStages = (projectId) => useApprovableRecords(stageResource, projectId)

export const useStage = (projectId, id) => useApprovableRecord(stageResource, projectId, id)

export function useStageWrites() {
  const writes = useRecordWrites(stageResource)
  return {
    ...writes,
    startStage: (stage) => writes.queueAction(stage, 'start', { localValues: { status: 'in_progress' } }),

    /** Moves `stages[fromIndex]` to `toIndex`, and updates each stage whose `order` is not its new index. */
    moveStage(stages, fromIndex, toIndex) {
      const orderedStages = stages.filter((_, index) => index !== fromIndex)
      orderedStages.splice(toIndex, 0, stages[fromIndex])
      return Promise.all(
        orderedStages.map((stage, order) => stage.order !== order && writes.updateRecord(stage, { order })),
      )
    },
  }
}
