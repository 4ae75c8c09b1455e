import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Clock from 'lucide-react-native/icons/clock'
import Layers from 'lucide-react-native/icons/layers'
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning'
import PencilLine from 'lucide-react-native/icons/pencil-line'

export const APPEARANCE_BY_STATUS = {
  draft: { tone: 'textMuted', icon: PencilLine },
  sent: { tone: 'info', icon: Clock },
  approved: { tone: 'success', icon: BadgeCheck },
  change_requested: { tone: 'danger', icon: MessageSquareWarning },
  superseded: { tone: 'textMuted', icon: Layers },
}

export const APPEARANCE_BY_OUTCOME = {
  approve: APPEARANCE_BY_STATUS.approved,
  change: APPEARANCE_BY_STATUS.change_requested,
}

/** Returns whether ApprovalFooter draws anything for `item`, so that a screen can omit an empty Footer. */
export const hasApprovalActions = (item, project) =>
  !project.readOnlyReason && item.approvalStatus !== 'superseded' && !item.releasedAt

/** Returns the error code of what stops an approval action on `item` for now, or null. */
export function getBlockingCode(item, isOnline) {
  if (!isOnline) return 'network'
  if (item.sync) return 'approval_needs_sync'
  return item.processingStatus && item.processingStatus !== 'ready' ? 'approval_needs_pages' : null
}
