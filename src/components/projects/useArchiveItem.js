import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { useIsAtProjectLimit, useUnsentCount } from '../../queries/projects'
import { useProjectRequest } from './useProjectRequest'

/** Returns the menu item that archives an active `project` or restores an archived one. */
export function useArchiveItem(project) {
  const { t } = useTranslation()
  const { confirm } = useFeedback()
  const { showUpgradePrompt } = useUpgradePrompt()
  const { runAction } = useProjectRequest(project)
  const isAtLimit = useIsAtProjectLimit()
  const unsentCount = useUnsentCount(project.id)

  async function archiveProject() {
    const warning = unsentCount > 0 && t('projects.unsentWork', { count: unsentCount })
    const isConfirmed = await confirm({
      title: t('projects.archiveTitle'),
      message: [t('projects.archiveMessage'), warning].filter(Boolean).join('\n\n'),
      confirmLabel: t('projects.archiveConfirm'),
    })
    if (isConfirmed) await runAction('archive', t('projects.wasArchived'))
  }

  const restoreProject = () =>
    isAtLimit ? showUpgradePrompt('project_limit_reached') : runAction('restore', t('projects.wasRestored'))

  return project.status === 'archived'
    ? { title: t('projects.restore'), icon: ArchiveRestore, onPress: restoreProject }
    : { title: t('projects.archive'), icon: Archive, onPress: archiveProject }
}
