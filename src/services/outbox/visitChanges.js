import { createOperation, hasFieldValues, omitKeys, planUpdate, selectOperationsOf } from './changes'

const isDateRefusal = ({ failure }) => failure?.fieldErrors?.date?.includes('verified_date_fixed')

const replaceOperations = (operations, replacements = []) =>
  operations.map((operation) => replacements.find(({ id }) => id === operation.id) ?? operation)

/** Returns the visit's unsent `writes`, corrected for `changes`. */
function amendWrites(writes, { date, showToClient }) {
  const isDateFixed = writes.some(isDateRefusal)
  return writes.map((write) => {
    const body = omitKeys(write.body, isDateFixed ? ['date'] : [])
    // The server verifies a visit at its creation, which fixes the date.
    if (date && write.type === 'create') body.date = date
    // Otherwise the client would see the visit between this write and the one that hides it.
    if (showToClient === false && body.showToClient) body.showToClient = false
    return { ...write, body }
  })
}

/**
 * `planUpdate` for a visit. An amended write may already have reached the server, so each change is also sent as
 * an update. Hiding is an update of its own, which no photo or refused edit can block.
 */
export function planVisitUpdate(operations, target, { changes = {}, ...edit }) {
  const visitOperations = selectOperationsOf(operations, target)
  const amendedWrites = amendWrites(visitOperations.filter(hasFieldValues), changes)
  const isHiding = changes.showToClient === false
  const hideOperations = isHiding
    ? [createOperation(target, 'update', { body: { showToClient: false }, isIndependent: true })]
    : []

  const { added, updated, removed } = planUpdate(replaceOperations(visitOperations, amendedWrites), target, {
    ...edit,
    changes: omitKeys(changes, isHiding ? ['showToClient'] : []),
  })
  return { added: [...hideOperations, ...added], updated: replaceOperations(amendedWrites, updated), removed }
}
