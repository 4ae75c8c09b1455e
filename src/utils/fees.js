import { subtractAmounts } from './money'

/** The server has refused to record `payment`, so it counts for nothing and can be corrected. */
export const isPaymentRefused = (payment) => Boolean(payment.sync?.failedOperation) && !payment.receiptNo

/** A non-breaking hyphen keeps "R-0007" on one line. */
export const formatReceiptNo = (receiptNo) => receiptNo.replace('-', '\u2011')

export const isFeeOperation = ({ resource }) => resource === 'fees' || resource === 'payments'

export const isFeePaid = (fee) => Number(fee.balance) === 0

/**
 * Returns what remains of the fee after the server's paid amount and this phone's unsent payments.
 * A payment with a receipt number is in the paid amount already, even if its response was lost.
 */
export function computeUnpaidAmount(fee) {
  const unsentPayments = fee.payments.filter((payment) => !payment.receiptNo && !isPaymentRefused(payment))
  return subtractAmounts(fee.amount, [fee.paidAmount, ...unsentPayments.map((payment) => payment.amount)])
}

export const canRecordPayment = (fee) => Number(computeUnpaidAmount(fee)) > 0

/** Returns the text of a reminder of `balance`, the sum that is unpaid on `fees`. */
export function buildFeeReminder({ t, format, studio, project, fees, balance }) {
  const lines = fees.map((fee) =>
    t('fees.reminder.line', {
      title: fee.title,
      balance: format.formatMoney(fee.balance),
      date: format.formatDate(fee.dueDate),
    }),
  )
  return [
    project.clientName
      ? t('fees.reminder.namedGreeting', { name: project.clientName })
      : t('fees.reminder.greeting'),
    t('fees.reminder.request', { balance: format.formatMoney(balance), project: project.name }),
    lines.join('\n'),
    t('fees.reminder.closing', { studio: studio.name }),
  ].join('\n\n')
}
