import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import AmountField from '../../components/forms/AmountField'
import DateField from '../../components/forms/DateField'
import DraftHeader from '../../components/forms/DraftHeader'
import FormScreen from '../../components/forms/FormScreen'
import SubmitButton from '../../components/forms/SubmitButton'
import TextField from '../../components/forms/TextField'
import ReadOnlyNotice from '../../components/records/ReadOnlyNotice'
import RecordLoader from '../../components/records/RecordLoader'
import OwnerOnly from '../../components/studio/OwnerOnly'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useFormat } from '../../hooks/useFormat'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { getFeeDraftKey, useFee, useFeeWrites } from '../../queries/fees'
import { useMe } from '../../queries/session'
import { computeUnpaidAmount } from '../../utils/fees'
import { formatAmountInput, parseAmount, subtractAmounts } from '../../utils/money'

function FeeForm({ project, fee }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney } = useFormat()
  const { currency } = useMe().studio
  const { checkFeature } = useUpgradePrompt()
  const { createRecord, updateRecord } = useFeeWrites()
  const form = useDraftForm(getFeeDraftKey('stage', project.id, fee?.id ?? 'new'), {
    title: fee?.title ?? '',
    amount: fee ? formatAmountInput(fee.amount) : '',
    dueDate: fee?.dueDate ?? null,
  })

  function validateAmount(amount) {
    if (Number(amount) === 0) return t('fees.amountNotPositive')
    const paidAmount = fee ? subtractAmounts(fee.amount, [computeUnpaidAmount(fee)]) : '0.00'
    if (Number(amount) < Number(paidAmount)) return t('fees.belowPaid', { paid: formatMoney(paidAmount) })
  }

  async function saveFee(values) {
    if (!checkFeature('fees')) return
    const amount = parseAmount(values.amount, currency)
    if (fee) {
      const { changes } = form.getChanges()
      await updateRecord(fee, 'amount' in changes ? { ...changes, amount } : changes)
    } else {
      await createRecord({ ...values, amount, projectId: project.id }, { localValues: { balance: amount } })
    }
    form.clearDraft()
    navigation.goBack()
  }

  return (
    <FormScreen
      header={<DraftHeader title={t(fee ? 'fees.edit' : 'fees.new')} subtitle={project.name} form={form} />}
      footer={
        <SubmitButton
          form={form}
          label={t('fees.save')}
          disabled={Boolean(project.readOnlyReason)}
          onSubmit={saveFee}
        />
      }
    >
      <ReadOnlyNotice project={project} />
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
    </FormScreen>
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
