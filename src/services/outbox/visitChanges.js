import { createOperation, omitKeys, planUpdate, selectOperationsOf } from './changes'

export const isVisitHide = ({ isPriority, body }) => isPriority && body.showToClient === false

const isDateRefusal = ({ failure }) => failure?.fieldErrors?.date?.includes('verified_date_fixed')
const isEmptyUpdate = ({ type, body }) => type === 'update' && Object.keys(body).length === 0

const omitFromUpdate = (operation, fieldNames) =>
  operation.type === 'update' ? { ...operation, body: omitKeys(operation.body, fieldNames) } : operation

/** Returns the names of the fields that a visit's earlier `operations` must no longer send after `changes`. */
function listObsoleteFields(operations, changes) {
  const fieldNames = []
  // The hide is sent before them, so they would revert it.
  if (changes.showToClient === false) fieldNames.push('showToClient')
  // A verified visit refuses any other date, and its form cannot correct one.
  if (changes.date || operations.some(isDateRefusal)) fieldNames.push('date')
  return fieldNames
}

/**
 * `planUpdate` for a visit. Hiding is an update of its own with priority, so that no unsent photo or edit reaches
 * the client first. An unsent visit is created hidden, and with its edited date, which verification then fixes.
 */
export function planVisitUpdate(operations, target, { changes = {}, ...edit }) {
  const visitOperations = selectOperationsOf(operations, target)
  const obsoleteFields = listObsoleteFields(visitOperations, changes)
  const amendedOperations = visitOperations.map((operation) => omitFromUpdate(operation, obsoleteFields))
  const keptOperations = amendedOperations.filter((operation) => !isEmptyUpdate(operation))

  const isHiding = changes.showToClient === false
  const hideOperation = createOperation(target, 'update', {
    body: { showToClient: false },
    isPriority: true,
    createFields: ['showToClient'],
  })
  const plan = planUpdate(keptOperations, target, {
    ...edit,
    changes: omitKeys(changes, isHiding ? ['showToClient'] : []),
    createFields: ['date'],
  })
  const findPlannedUpdate = ({ id }) => plan.updated?.find((operation) => operation.id === id)

  return {
    added: isHiding ? [hideOperation, ...plan.added] : plan.added,
    // Emptied updates are stored before their removal, in case the process is terminated between the two.
    updated: amendedOperations.map((operation) => findPlannedUpdate(operation) ?? operation),
    removed: [...amendedOperations.filter(isEmptyUpdate), ...plan.removed],
  }
}
