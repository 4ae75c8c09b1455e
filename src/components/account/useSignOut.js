import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useAppServices, useMemberServices } from '../../services/contexts'

/** Returns the function that signs out after a confirmation, which warns about unsent work. */
export function useSignOut() {
  const { t } = useTranslation()
  const { confirm, showError } = useFeedback()
  const { session } = useAppServices()
  // An account without a studio has no member services.
  const outbox = useMemberServices()?.outbox

  return async function signOut() {
    const count = outbox?.store.getState().operations.length ?? 0
    const isConfirmed = await confirm({
      title: t('account.signOutTitle'),
      message: count > 0 ? t('account.signOutUnsent', { count }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: count > 0,
    })
    if (isConfirmed) await session.signOut().catch(showError)
  }
}
