import Crown from 'lucide-react-native/icons/crown'
import Send from 'lucide-react-native/icons/send'
import UserX from 'lucide-react-native/icons/user-x'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { useTeamActions } from '../../queries/members'
import { useOutboxState } from '../../queries/records'
import { isFeeOperation } from '../../utils/fees'

/** Returns the owner's `actions` on `member`, as a Row's props. */
export function useMemberActions(member) {
  const { t } = useTranslation()
  const { confirm, showError, showToast } = useFeedback()
  const { checkFeature } = useUpgradePrompt()
  const { isPending, resendInvite, removeMember, transferOwnership } = useTeamActions()
  const hasUnsentFees = useOutboxState(({ operations }) => operations.some(isFeeOperation))
  const name = member.name || member.email

  /** Asks with the texts under `team.<textKey>`, then runs `change(member)`. */
  async function confirmChange(textKey, change) {
    const isConfirmed = await confirm({
      title: t(`team.${textKey}.title`, { name }),
      message: t(`team.${textKey}.message`, { name }),
      confirmLabel: t(`team.${textKey}.action`),
      cancelLabel: t('common.back'),
      isDestructive: true,
    })
    if (isConfirmed) await change(member).catch(showError)
  }

  const confirmRemoval = (textKey) =>
    confirmChange(textKey, () =>
      removeMember(member).then(() => showToast(t(`team.${textKey}.done`, { name }))),
    )

  function sendInviteAgain() {
    if (!checkFeature('teammates')) return
    resendInvite(member).then(() => showToast(t('team.inviteQueued', { email: member.email })), showError)
  }

  function startTransfer() {
    // The server would refuse these writes from a teammate, so they could never be sent.
    if (hasUnsentFees) showError({ code: 'unsent_fees' })
    else confirmChange('transfer', transferOwnership)
  }

  const inviteActions = [
    { title: t('team.resend'), subtitle: t('team.resendDetail'), icon: Send, onPress: sendInviteAgain },
    {
      title: t('team.cancel.action'),
      icon: X,
      isDestructive: true,
      onPress: () => confirmRemoval('cancel'),
    },
  ]
  const teammateActions = [
    { title: t('team.transfer.action'), icon: Crown, onPress: startTransfer },
    {
      title: t('team.remove.action'),
      icon: UserX,
      isDestructive: true,
      onPress: () => confirmRemoval('remove'),
    },
  ]
  if (member.role === 'owner') return { isPending, actions: [] }
  return { isPending, actions: member.invite ? inviteActions : teammateActions }
}
