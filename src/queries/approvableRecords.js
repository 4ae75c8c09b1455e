import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemberServices } from '../services/contexts'
import { isPhotoOperation } from '../services/outbox/operation'
import { getListOptions, useOutboxState, useRecord, useRecords } from './records'
import { useServerAction } from './recordWrites'

export const APPROVABLE_DEFAULTS = { approvalStatus: 'draft', itemVersion: 1, sentAt: null }

export const hasApprovedStatus = (item) => item.approvalStatus === 'approved'

/** Returns whether `operation` changes what an approval covers. A Resource lists the `unlockedFields` that it does not. */
function isCoveredEdit({ unlockedFields = [] }, operation) {
  if (operation.type !== 'update') return isPhotoOperation(operation)
  return Object.keys(operation.body).some((name) => !unlockedFields.includes(name))
}

/**
 * Returns the function that gives an approved item the server's values, which are the approved ones.
 * The item with its unsent operations applied moves to the field `unappliedEdit`.
 */
export function useApprovedValues(resource, projectId, isApproved = hasApprovedStatus) {
  const { api } = useMemberServices()
  const { data } = useInfiniteQuery({ ...getListOptions(api, resource, projectId), enabled: false })
  const editedIds = useOutboxState(({ operations }) =>
    operations
      .filter((operation) => operation.resource === resource.name && isCoveredEdit(resource, operation))
      .map(({ recordId }) => recordId),
  )
  return (item) => {
    if (!editedIds.includes(item?.id) || !isApproved(item)) return item
    const serverItem = data?.pages.flatMap((page) => page.results).find(({ id }) => id === item.id)
    return serverItem && { ...serverItem, unappliedEdit: item }
  }
}

/** `useRecords`, except that an unsent edit never replaces approved values. */
export function useApprovableRecords(resource, projectId) {
  const query = useRecords(resource, projectId)
  const restoreApprovedValues = useApprovedValues(resource, projectId)
  return { ...query, data: query.data?.map(restoreApprovedValues) }
}

/** `useRecord`, except that an unsent edit never replaces approved values. */
export function useApprovableRecord(resource, projectId, id) {
  const query = useRecord(resource, projectId, id)
  const restoreApprovedValues = useApprovedValues(resource, projectId)
  return { ...query, data: restoreApprovedValues(query.data) }
}

/** Returns the two ways to resolve the `unappliedEdit` of `item`. */
export function useUnappliedEditWrites(resource, item) {
  const { outbox } = useMemberServices()
  const serverAction = useServerAction(resource)
  // A revision's approval also covers the title and number of its drawing.
  const selectOperations = (operations) =>
    operations.filter(({ recordId }) => recordId === item.id || recordId === item.drawingId)

  async function reviseWithEdit() {
    await serverAction.mutateAsync({
      record: item,
      action: 'revise',
      body: { itemVersion: item.itemVersion },
    })
    await outbox.retry(selectOperations(outbox.store.getState().operations))
  }

  const discardEdit = () => outbox.commit((operations) => ({ removed: selectOperations(operations) }))

  return { reviseWithEdit, discardEdit, isRevising: serverAction.isPending }
}
