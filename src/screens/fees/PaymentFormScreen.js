import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/common/EmptyState'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import PaymentForm from '../../components/fees/PaymentForm'
import RecordLoader from '../../components/records/RecordLoader'
import OwnerOnly from '../../components/studio/OwnerOnly'
import { useFees } from '../../queries/fees'
import { usePayments } from '../../queries/payments'
import { isPaymentRefused } from '../../utils/fees'

function UnavailableForm({ title, message }) {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenHeader title={t('payments.title')} isModal />
      <ScrollContent>
        <EmptyState icon={ReceiptText} tone="textMuted" title={title} message={message} />
      </ScrollContent>
    </Screen>
  )
}

function PaymentLoader({ projectId, id, feeId }) {
  const { t } = useTranslation()
  const query = useFees(projectId)
  const payments = usePayments(projectId).data
  // Read once, because saving clears the refusal while the form is still closing.
  const [payment] = useState(() => payments?.find((each) => each.id === id && isPaymentRefused(each)))

  // A payment that is merely unsent may be on the server already, with only its response lost.
  if (id && !payment) {
    return <UnavailableForm title={t('payments.finalTitle')} message={t('payments.final')} />
  }
  if (query.data?.length === 0)
    return <UnavailableForm title={t('fees.emptyTitle')} message={t('fees.empty')} />
  return (
    <RecordLoader title={t('payments.record')} projectId={projectId} query={query}>
      {(fees, project) => <PaymentForm project={project} fees={fees} feeId={feeId} payment={payment} />}
    </RecordLoader>
  )
}

/** Besides `projectId`, takes `feeId` to choose the fee stage, or the `id` of a refused payment. */
export default function PaymentFormScreen({ route }) {
  const { t } = useTranslation()
  return (
    <OwnerOnly title={t('fees.title')} message={t('fees.ownerOnly')}>
      <PaymentLoader {...route.params} />
    </OwnerOnly>
  )
}
