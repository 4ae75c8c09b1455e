import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useFormat } from '../../hooks/useFormat'
import { useVoidPayment } from '../../queries/payments'
import { formatReceiptNo } from '../../utils/fees'
import Sheet from '../common/Sheet'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'
import ConnectionNotice from '../common/ConnectionNotice'

export default function VoidSheet({ payment, onClose }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  const { showToast } = useFeedback()
  const voidPayment = useVoidPayment()
  const form = useForm({ defaultValues: { reason: '' } })
  const receiptNo = formatReceiptNo(payment.receiptNo)

  async function submitReason({ reason }) {
    await voidPayment(payment, reason)
    onClose()
    showToast(t('payments.voidDone', { receiptNo }))
  }

  return (
    <Sheet
      title={t('payments.voidTitle', { receiptNo })}
      message={t('payments.voidMessage', { amount: formatMoney(payment.amount) })}
      onClose={onClose}
    >
      <ConnectionNotice message={t('errors.network')} />
      <TextField
        control={form.control}
        name="reason"
        label={t('payments.voidReason')}
        placeholder={t('payments.voidReasonExample')}
        isRequired
      />
      <SubmitButton form={form} variant="danger" label={t('payments.void')} onSubmit={submitReason} />
    </Sheet>
  )
}
