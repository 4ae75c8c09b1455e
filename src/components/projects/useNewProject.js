import { useNavigation } from '@react-navigation/native'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { ROUTES } from '../../navigation/routeNames'
import { useIsAtProjectLimit } from '../../queries/projects'

/** Returns the function that opens the project form, or the upgrade prompt at the plan's limit. */
export function useNewProject() {
  const navigation = useNavigation()
  const { showUpgradePrompt } = useUpgradePrompt()
  const isAtLimit = useIsAtProjectLimit()
  return () =>
    isAtLimit ? showUpgradePrompt('project_limit_reached') : navigation.navigate(ROUTES.projectForm)
}
