import { joinWithDots } from '../../utils/text'

/** Returns "Stage 4 of 5 · Joinery", or null for a project without stages. */
export function describeStage(t, { currentStage }) {
  if (!currentStage) return null
  return currentStage.isComplete ? t('projects.stagesComplete') : t('projects.currentStage', currentStage)
}

export const describeProject = (t, project) => joinWithDots(project.clientName, describeStage(t, project))
