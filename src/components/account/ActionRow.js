import { useMutation } from '@tanstack/react-query'
import { useFeedback } from '../../hooks/useFeedback'
import { useIsOnline } from '../../queries/session'
import Button from '../common/Button'
import Row from '../common/Row'

/** A row whose button awaits the request `onAction`, after the destructive `confirmation` if there is one. */
export default function ActionRow({ actionLabel, confirmation, onAction, ...rowProps }) {
  const { confirm, showError } = useFeedback()
  const isOnline = useIsOnline()
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: () => onAction(),
    onError: (error) => showError(error, runAction),
  })

  async function handlePress() {
    if (!confirmation || (await confirm({ ...confirmation, confirmLabel: actionLabel, isDestructive: true })))
      runAction()
  }

  const button = (
    <Button
      label={actionLabel}
      aria-label={`${actionLabel}: ${rowProps.title}`}
      variant="raised"
      isCompact
      isLoading={isPending}
      disabled={!isOnline}
      onPress={handlePress}
    />
  )
  return <Row trailing={button} {...rowProps} />
}
