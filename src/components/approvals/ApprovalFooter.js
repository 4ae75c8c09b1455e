import MessageCircle from 'lucide-react-native/icons/message-circle'
import PenLine from 'lucide-react-native/icons/pen-line'
import Send from 'lucide-react-native/icons/send'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { useHasFeature, useIsOnline } from '../../queries/session'
import AppText from '../common/AppText'
import Button from '../common/Button'
import { getBlockingCode, hasApprovalActions } from './approvalStatus'
import { useApprovalActions } from './useApprovalActions'
import { useSendForApproval } from './useSendForApproval'

/**
 * The next approval step of `item`, as the buttons of a Footer. It is empty unless `hasApprovalActions`.
 * `title` names the item in the WhatsApp message. `isSecondary` leaves the accent to another button.
 */
export default function ApprovalFooter({ resource, itemType, item, project, title, isSecondary }) {
  const { t } = useTranslation()
  const hasClientLink = useHasFeature('client_link')
  const blockingCode = getBlockingCode(item, useIsOnline())
  const getTitle = () => title ?? resource.getTitle(item)
  const { sendItems, remindClient, isSending } = useSendForApproval({ resource, itemType, project, getTitle })
  const { openDecisionSheet, confirmRevise, isRevising, sheets } = useApprovalActions({
    resource,
    item,
    project,
  })
  if (!hasApprovalActions(item, project)) return null

  const status = item.approvalStatus
  const variant = isSecondary ? 'secondary' : 'primary'
  // A reminder is only a WhatsApp message, so it needs no connection here.
  const isReminder = status === 'sent' && !item.sync
  const disabled = !isReminder && Boolean(blockingCode)

  function getButtonProps() {
    if (isReminder) {
      return {
        label: t('approvals.remind'),
        icon: MessageCircle,
        variant,
        onPress: () => remindClient([item]),
      }
    }
    if (status === 'approved') {
      return { label: t('approvals.revise'), icon: Undo2, variant: 'secondary', onPress: confirmRevise }
    }
    const label = t(status === 'change_requested' ? 'approvals.sendAgain' : 'approvals.send', {
      context: itemType,
    })
    return { label, icon: Send, variant, onPress: () => sendItems([item]) }
  }

  return (
    <>
      {disabled && (
        <AppText variant="secondary" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
          {t(`errors.${blockingCode}`)}
        </AppText>
      )}
      <Button {...getButtonProps()} disabled={disabled} isLoading={isSending || isRevising} />
      {!hasClientLink && status === 'draft' && (
        <Button
          label={t('approvals.recordDecision')}
          icon={PenLine}
          variant="secondary"
          disabled={disabled}
          onPress={openDecisionSheet}
        />
      )}
      {sheets}
    </>
  )
}
