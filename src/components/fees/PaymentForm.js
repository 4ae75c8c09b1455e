import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useFormat } from '../../hooks/useFormat'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { PAYMENT_METHODS, paymentResource, usePaymentWrites } from '../../queries/payments'
import { useMe } from '../../queries/session'
import { canRecordPayment, computeUnpaidAmount } from '../../utils/fees'
import { formatAmountInput, parseAmount } from '../../utils/money'
import Button from '../common/Button'
import ErrorNotice from '../common/ErrorNotice'
import AmountField from '../forms/AmountField'
import ChoiceField from '../forms/ChoiceField'
import DateField from '../forms/DateField'
import TextField from '../forms/TextField'
import ItemForm from '../lists/ItemForm'

// Their defaults can differ when a draft is reopened, and its amount belongs to the original ones.
const CONTEXT_FIELDS = ['feeStageId', 'paidOn']
// With larger text, a button inside the amount field would leave no room for the digits.
const MAX_ACCESSORY_FONT_SCALE = 1.3

/** Records a payment against one of `fees`, at first `feeId`, or corrects the refused `payment`. */
export default function PaymentForm({ project, fees, feeId, payment }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney, getToday } = useFormat()
  const { currency } = useMe().studio
  const isButtonInField = useWindowDimensions().fontScale <= MAX_ACCESSORY_FONT_SCALE
  const { checkFeature } = useUpgradePrompt()
  const { recordPayment, correctPayment } = usePaymentWrites(project.id)
  const draftKey = `${paymentResource.name}:${project.id}:${payment?.id ?? feeId ?? 'new'}`
  const defaultValues = {
    feeStageId: payment?.feeStageId ?? feeId ?? (fees.find(canRecordPayment) ?? fees[0]).id,
    amount: payment ? formatAmountInput(payment.amount) : '',
    paidOn: payment?.paidOn ?? getToday(),
    method: payment?.method ?? PAYMENT_METHODS[0],
    reference: payment?.reference ?? '',
  }
  const form = useDraftForm(draftKey, defaultValues, CONTEXT_FIELDS)
  const { control } = form
  // Undefined if the fee stage of a draft or of a refused payment has been deleted.
  const fee = fees.find(({ id }) => id === form.values.feeStageId)
  const unpaidAmount = fee ? computeUnpaidAmount(fee) : '0.00'
  const balance = formatMoney(unpaidAmount)

  function validateAmount(amount) {
    if (!fee) return t('payments.chooseFee')
    if (Number(amount) === 0) return t('fees.amountNotPositive')
    if (Number(amount) > Number(unpaidAmount)) return t('payments.overBalance', { balance })
  }

  async function savePayment(values) {
    if (!checkFeature('fees')) return
    const body = { ...values, amount: parseAmount(values.amount, currency) }
    if (payment) await correctPayment(payment, body)
    else await recordPayment({ id: await form.reserveRecordId(), ...body })
    form.clearDraft()
    navigation.goBack()
  }

  const fullBalanceButton = Number(unpaidAmount) > 0 && (
    <Button
      variant={isButtonInField ? 'link' : 'secondary'}
      isCompact
      label={t('payments.fullBalance')}
      onPress={() => form.setValue('amount', formatAmountInput(unpaidAmount), { shouldValidate: true })}
    />
  )

  return (
    <ItemForm
      title={t(payment ? 'payments.correct' : 'payments.record')}
      project={project}
      form={form}
      action={{ label: t('payments.save'), onSubmit: savePayment }}
    >
      <ErrorNotice error={payment?.sync?.failedOperation?.failure} />
      <ChoiceField
        control={control}
        name="feeStageId"
        label={t('fees.stage')}
        hint={fee ? t('payments.leftToPay', { balance }) : t('payments.chooseFee')}
        options={fees
          .filter((each) => each === fee || canRecordPayment(each))
          .map(({ id, title }) => ({ value: id, label: title }))}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('payments.amountReceived')}
        validateAmount={validateAmount}
        accessory={isButtonInField && fullBalanceButton}
      />
      {!isButtonInField && fullBalanceButton}
      <DateField
        control={control}
        name="paidOn"
        label={t('payments.paidOn')}
        isRequired
        maxDate={getToday()}
        validate={(date) => (date > getToday() ? t('errors.date_in_future') : undefined)}
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('payments.method')}
        hint={form.values.method === 'tax_deducted' && t('payments.taxHint')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }))}
      />
      <TextField
        control={control}
        name="reference"
        label={t('payments.reference')}
        hint={t('payments.referenceHint')}
        autoCorrect={false}
      />
    </ItemForm>
  )
}
