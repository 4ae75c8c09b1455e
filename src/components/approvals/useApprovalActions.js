import PenLine from 'lucide-react-native/icons/pen-line'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useServerAction } from '../../queries/recordWrites'
import { useIsOnline } from '../../queries/session'
import { getBlockingCode, hasApprovalActions } from './approvalStatus'
import RecordDecisionSheet from './RecordDecisionSheet'

/** Returns the `menuItems` that record a decision on `item` and revise or withdraw it. Render `sheets` too. */
export function useApprovalActions({ resource, item, project }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { confirm, showError } = useFeedback()
  const serverAction = useServerAction(resource)
  // The item as it was when the sheet opened, so that the decision is never recorded on a later `itemVersion`.
  const [decidedItem, setDecidedItem] = useState(null)
  const blockingCode = getBlockingCode(item, isOnline)
  const isSent = item.approvalStatus === 'sent'
  const reviseLabel = t(isSent ? 'approvals.withdraw' : 'approvals.revise')

  const openDecisionSheet = () => (blockingCode ? showError({ code: blockingCode }) : setDecidedItem(item))

  async function confirmRevise() {
    if (blockingCode) return showError({ code: blockingCode })
    const isConfirmed = await confirm({
      title: t(isSent ? 'approvals.withdrawTitle' : 'approvals.reviseTitle'),
      message: t(isSent ? 'approvals.withdrawMessage' : 'approvals.reviseMessage'),
      confirmLabel: reviseLabel,
    })
    if (!isConfirmed) return
    const body = { itemVersion: item.itemVersion }
    await serverAction.mutateAsync({ record: item, action: 'revise', body }).catch(showError)
  }

  const recordItem = { title: t('approvals.recordDecision'), icon: PenLine, onPress: openDecisionSheet }
  const reviseItem = { title: reviseLabel, icon: Undo2, onPress: confirmRevise }
  const itemsByStatus = {
    draft: [recordItem],
    sent: [recordItem, reviseItem],
    approved: [reviseItem],
    change_requested: [reviseItem],
  }

  return {
    menuItems: hasApprovalActions(item, project) ? itemsByStatus[item.approvalStatus] : [],
    sheets: decidedItem && (
      <RecordDecisionSheet
        resource={resource}
        item={decidedItem}
        project={project}
        onClose={() => setDecidedItem(null)}
      />
    ),
    openDecisionSheet,
    confirmRevise,
    isRevising: serverAction.isPending,
  }
}
