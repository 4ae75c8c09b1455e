import { useFeedback } from '../../hooks/useFeedback'
import { projectResource } from '../../queries/projects'
import { useServerAction } from '../../queries/recordWrites'

/** Returns `runAction(action, successMessage)`, which posts an action of `project` and reports the result. */
export function useProjectRequest(project) {
  const { showToast, showError } = useFeedback()
  const { mutateAsync, isPending } = useServerAction(projectResource)

  const runAction = (action, successMessage) =>
    mutateAsync({ record: project, action }).then(
      () => successMessage && showToast(successMessage),
      (error) => showError(error, () => runAction(action, successMessage)),
    )

  return { runAction, isRunning: isPending }
}
