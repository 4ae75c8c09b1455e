import ApprovalBadge from '../approvals/ApprovalBadge'
import UnappliedEditBadge from '../approvals/UnappliedEditBadge'

export default function ApprovableBadges({ item }) {
  return (
    <>
      <ApprovalBadge item={item} />
      {item.unappliedEdit && <UnappliedEditBadge />}
    </>
  )
}
