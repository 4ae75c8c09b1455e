import { useHasFeature } from '../../queries/session'

export const useCanEditFees = (project) => useHasFeature('fees') && !project.readOnlyReason
