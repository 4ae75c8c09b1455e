import { useState } from 'react'

const isSendable = ({ approvalStatus, sync }) =>
  !sync && ['draft', 'change_requested'].includes(approvalStatus)

/** Holds the specs chosen to be sent together. It starts with the drafts, and drops any spec that gets sent. */
export function useSpecSelection(specs = []) {
  const [selectedIds, setSelectedIds] = useState(null)
  const sendableSpecs = specs.filter(isSendable)
  const drafts = sendableSpecs.filter(({ approvalStatus }) => approvalStatus === 'draft')

  return {
    isActive: selectedIds !== null,
    sendableSpecs,
    selectedSpecs: sendableSpecs.filter(({ id }) => selectedIds?.includes(id)),
    startSelecting: () => setSelectedIds(drafts.map(({ id }) => id)),
    stopSelecting: () => setSelectedIds(null),
    toggleSpec: ({ id }) =>
      setSelectedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id])),
  }
}
