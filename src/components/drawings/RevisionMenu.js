import { revisionResource } from '../../queries/revisions'
import { useApprovalActions } from '../approvals/useApprovalActions'
import MenuButton from '../common/MenuButton'
import { isRendered } from './describeRevision'

/** A drawing's `menu`, with the approval actions of the shown `revision`. */
export default function RevisionMenu({ menu, revision, project }) {
  const { menuItems, sheets } = useApprovalActions({ resource: revisionResource, item: revision, project })
  return (
    <>
      <MenuButton
        items={[...menu.editItems, ...(isRendered(revision) ? menuItems : []), ...menu.deleteItems]}
      />
      {sheets}
    </>
  )
}
