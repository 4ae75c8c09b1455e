import { useTranslation } from 'react-i18next'
import AmountField from '../../components/forms/AmountField'
import DateField from '../../components/forms/DateField'
import TextField from '../../components/forms/TextField'
import ItemForm from '../../components/lists/ItemForm'
import { useItemForm } from '../../components/lists/useItemForm'
import RecordLoader from '../../components/records/RecordLoader'
import OwnerOnly from '../../components/studio/OwnerOnly'
import { useFormat } from '../../hooks/useFormat'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { feeResource, useFee } from '../../queries/fees'
import { useMe } from '../../queries/session'
import { computeUnpaidAmount } from '../../utils/fees'
import { formatAmountInput, parseAmount, subtractAmounts } from '../../utils/money'

function FeeForm({ project, fee }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  const { currency } = useMe().studio
  const { checkFeature } = useUpgradePrompt()
  const { form, saveAndClose } = useItemForm(feeResource, {
    project,
    record: fee,
    defaultValues: {
      title: fee?.title ?? '',
      amount: fee ? formatAmountInput(fee.amount) : '',
      dueDate: fee?.dueDate ?? null,
    },
    parsers: { amount: (text) => parseAmount(text, currency) },
  })

  function validateAmount(amount) {
    if (Number(amount) === 0) return t('fees.amountNotPositive')
    const paidAmount = fee ? subtractAmounts(fee.amount, [computeUnpaidAmount(fee)]) : '0.00'
    if (Number(amount) < Number(paidAmount)) return t('fees.belowPaid', { paid: formatMoney(paidAmount) })
  }

  async function saveFee() {
    if (checkFeature('fees')) await saveAndClose()
  }

  return (
    <ItemForm
      title={t(fee ? 'fees.edit' : 'fees.new')}
      project={project}
      form={form}
      action={{ label: t('fees.save'), onSubmit: saveFee }}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('fees.stageName')}
        placeholder={t('fees.stageNameExample')}
        isRequired
      />
      <AmountField
        control={form.control}
        name="amount"
        label={t('fees.amount')}
        hint={currency === 'INR' && t('fees.amountHint')}
        validateAmount={validateAmount}
      />
      <DateField control={form.control} name="dueDate" label={t('fees.dueDate')} isRequired />
    </ItemForm>
  )
}

function FeeEditor({ projectId, id }) {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t('fees.edit')} projectId={projectId} query={useFee(projectId, id)}>
      {(fee, project) => <FeeForm project={project} fee={fee} />}
    </RecordLoader>
  )
}

export default function FeeFormScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  return (
    <OwnerOnly title={t('fees.title')} message={t('fees.ownerOnly')}>
      {id ? (
        <FeeEditor projectId={projectId} id={id} />
      ) : (
        <RecordLoader title={t('fees.new')} projectId={projectId}>
          {(_, project) => <FeeForm project={project} />}
        </RecordLoader>
      )}
    </OwnerOnly>
  )
}
