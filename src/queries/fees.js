import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useMemberServices } from '../services/contexts'
import { compareDates } from '../utils/dates'
import { paymentResource, usePayments } from './payments'
import { useIsUnsent, useRecord, useRecords } from './records'
import { useIsOwner } from './session'

/** @type {import('./records').Resource} */
export const feeResource = {
  name: 'fees',
  getTitle: (fee) => fee.title,
  defaults: { paidAmount: '0.00', isOverdue: false, overdueDays: 0 },
  compare: (first, second) =>
    compareDates(first.dueDate, second.dueDate) || Date.parse(first.createdAt) - Date.parse(second.createdAt),
}

/** Adds the fee stage's `payments`. An unsent payment makes the stage pending, since its balance is outdated. */
function attachPayments(fee, projectPayments = []) {
  const payments = projectPayments.filter(({ feeStageId }) => feeStageId === fee.id)
  const syncStates = [fee, ...payments].map(({ sync }) => sync).filter(Boolean)
  const sync = syncStates.find(({ failedOperation }) => failedOperation) ?? syncStates[0]
  // A fee stage has no `balance` until the server has it.
  return { balance: fee.amount, ...fee, payments, sync }
}

const combineQueries = (feeQuery, paymentQuery, data) => ({
  ...feeQuery,
  data,
  refetch: () => Promise.all([feeQuery.refetch(), paymentQuery.refetch()]),
})

/** Returns the project's fee stages by due date, each with its `payments`. For the owner only. */
export function useFees(projectId) {
  const feeQuery = useRecords(feeResource, projectId)
  const paymentQuery = usePayments(projectId)
  const fees = feeQuery.data?.map((fee) => attachPayments(fee, paymentQuery.data))
  return combineQueries(feeQuery, paymentQuery, fees)
}

export function useFee(projectId, id) {
  const feeQuery = useRecord(feeResource, projectId, id)
  const paymentQuery = usePayments(projectId)
  return combineQueries(
    feeQuery,
    paymentQuery,
    feeQuery.data && attachPayments(feeQuery.data, paymentQuery.data),
  )
}

export const getFeeSummaryOptions = (api, projectId) => ({
  queryKey: [feeResource.name, projectId, 'summary'],
  queryFn: () => api.get('/fees/summary', { params: { query: { projectId } } }),
})

export function useFeeSummary(projectId) {
  const { api } = useMemberServices()
  const isProjectUnsent = useIsUnsent(projectId)
  return useQuery({ ...getFeeSummaryOptions(api, projectId), enabled: !isProjectUnsent })
}

// A form's draft key starts with the name of its resource.
const isFeeDraftKey = (key) => [feeResource.name, paymentResource.name].includes(key.split(':')[0])

/** Removes the fee and payment drafts of an owner who has become a teammate. */
export function useFeeDraftCleanup() {
  const { drafts } = useMemberServices()
  const isOwner = useIsOwner()

  useEffect(() => {
    if (isOwner) return
    const { draftByKey, removeDraft } = drafts.getState()
    Object.keys(draftByKey)
      .filter(isFeeDraftKey)
      .forEach((key) => removeDraft(key))
  }, [drafts, isOwner])
}
