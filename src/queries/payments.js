import { formatMoney } from '../utils/money'
import { useRecords } from './records'
import { useRecordWrites, useServerAction } from './recordWrites'
import { useMe } from './session'

export const PAYMENT_METHODS = ['bank_transfer', 'upi', 'cheque', 'cash', 'card', 'tax_deducted', 'other']

/** @type {import('./records').Resource} */
export const paymentResource = {
  name: 'payments',
  getTitle: (payment) => formatMoney(payment.amount, payment.currency),
  defaults: { receiptNo: null, voidedAt: null, voidReason: '' },
  compare: (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
}

export const usePayments = (projectId) => useRecords(paymentResource, projectId)

export function usePaymentWrites(projectId) {
  const { createRecord, updateRecord } = useRecordWrites(paymentResource)
  const { currency } = useMe().studio

  return {
    recordPayment: (values) =>
      createRecord(values, { localValues: { projectId, currency }, parentIds: [values.feeStageId] }),

    /** Replaces the values of a refused payment and sends it again. The server edits no recorded payment. */
    correctPayment: updateRecord,
  }
}

export function useVoidPayment() {
  const { mutateAsync } = useServerAction(paymentResource)
  return (payment, reason) => mutateAsync({ record: payment, action: 'void', body: { reason } })
}
