import { compareDates } from '../../utils/dates'
import { markup } from '../markup'
import {
  renderCaption,
  renderSection,
  renderStatus,
  renderStrong,
  renderTable,
  renderText,
  renderTotals,
} from '../parts'

function renderFees({ t, formatShortDate, formatMoney }, fees) {
  const createAmountColumn = (label, fieldName) => ({
    label,
    widthPercent: 17,
    isNumeric: true,
    renderCell: (fee) => formatMoney(fee[fieldName]),
  })
  return renderTable(fees, t('reports.fees.empty'), [
    { label: t('reports.fees.stage'), renderCell: ({ title }) => renderStrong(title) },
    {
      label: t('reports.fees.dueDate'),
      widthPercent: 19,
      renderCell: (fee) => [
        renderText(formatShortDate(fee.dueDate)),
        fee.isOverdue && renderStatus(t('reports.fees.overdueDays', { count: fee.overdueDays }), 'danger'),
        Number(fee.balance) === 0 && renderStatus(t('reports.fees.settled'), 'success'),
      ],
    },
    createAmountColumn(t('reports.fees.amount'), 'amount'),
    createAmountColumn(t('reports.fees.paid'), 'paidAmount'),
    createAmountColumn(t('reports.fees.balance'), 'balance'),
  ])
}

function renderPayments({ t, formatShortDate, formatMoney }, payments, fees) {
  const titleByFeeId = new Map(fees.map(({ id, title }) => [id, title]))
  const sortedPayments = [...payments].sort(
    (first, second) =>
      compareDates(first.paidOn, second.paidOn) || Date.parse(first.createdAt) - Date.parse(second.createdAt),
  )
  return renderTable(sortedPayments, t('reports.fees.noPayments'), [
    {
      label: t('reports.titles.receipt'),
      widthPercent: 11,
      renderCell: ({ receiptNo }) => renderStrong(receiptNo),
    },
    { label: t('reports.date'), widthPercent: 17, renderCell: ({ paidOn }) => formatShortDate(paidOn) },
    {
      label: t('reports.fees.stage'),
      renderCell: ({ feeStageId }) => renderText(titleByFeeId.get(feeStageId)),
    },
    {
      label: t('reports.fees.method'),
      widthPercent: 24,
      renderCell: ({ method, reference }) => [
        renderText(t(`payments.methods.${method}`)),
        renderCaption(reference),
      ],
    },
    {
      label: t('reports.fees.amount'),
      widthPercent: 17,
      isNumeric: true,
      renderCell: ({ amount, voidedAt }) =>
        voidedAt
          ? [
              markup`<s class="muted">${formatMoney(amount)}</s>`,
              renderStatus(t('reports.receipt.void'), 'danger'),
            ]
          : formatMoney(amount),
    },
  ])
}

export function renderFeeStatement(context, { fees, payments, summary }) {
  const { t, issueDate, formatDate, formatMoney } = context
  return {
    subtitle: t('reports.fees.subtitle', { date: formatDate(issueDate) }),
    body: [
      renderTotals(
        ['total', 'paid', 'balance', 'overdue'].map((name) => ({
          label: t(`reports.fees.${name}`),
          value: formatMoney(summary[name]),
        })),
      ),
      renderSection(t('reports.fees.stages'), renderFees(context, fees)),
      renderSection(t('reports.fees.payments'), renderPayments(context, payments, fees)),
    ],
    closingNote: payments.some(({ voidedAt }) => voidedAt) && t('reports.fees.voidNote'),
  }
}
