import { joinWithDots } from '../../utils/text'
import { markup } from '../markup'
import { renderCaption, renderFacts, renderNotice, renderSignatures } from '../parts'

export function renderReceipt(context, { payment, fees }) {
  const { t, studio, project, getDate, formatDate, formatMoney } = context
  const { receiptNo, voidedAt } = payment
  const amount = formatMoney(payment.amount)
  const voidLabel = voidedAt && t('reports.receipt.void')

  return {
    reference: voidedAt ? `${receiptNo} ${voidLabel}` : receiptNo,
    subtitle: joinWithDots(t('reports.receipt.number', { number: receiptNo }), voidLabel),
    body: [
      voidedAt &&
        renderNotice(
          'danger',
          t('reports.receipt.voidTitle', { date: formatDate(getDate(voidedAt)) }),
          t('reports.receipt.voidReason', { reason: payment.voidReason }),
        ),
      markup`<div class="amount">
        ${renderCaption(t(voidedAt ? 'reports.receipt.voidAmount' : 'reports.receipt.amount'))}
        <strong>${voidedAt ? markup`<s class="danger">${amount}</s>` : amount}</strong>
      </div>`,
      renderFacts('details', [
        { label: t('reports.receipt.from'), value: project.clientName },
        {
          label: t('reports.receipt.towards'),
          value: fees.find(({ id }) => id === payment.feeStageId)?.title,
        },
        { label: t('reports.receipt.paidOn'), value: formatDate(payment.paidOn) },
        { label: t('reports.fees.method'), value: t(`payments.methods.${payment.method}`) },
        { label: t('reports.receipt.reference'), value: payment.reference },
      ]),
      !voidedAt && renderSignatures([t('reports.signedFor', { studio: studio.name })]),
    ],
  }
}
