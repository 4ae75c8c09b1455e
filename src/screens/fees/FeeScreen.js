import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import AppText from '../../components/common/AppText'
import Button from '../../components/common/Button'
import Card from '../../components/common/Card'
import QueryFallback from '../../components/common/QueryFallback'
import RowGroup from '../../components/common/RowGroup'
import Section from '../../components/common/Section'
import BalanceCard from '../../components/fees/BalanceCard'
import FeeBadge from '../../components/fees/FeeBadge'
import FeePlanNotice from '../../components/fees/FeePlanNotice'
import PaymentRow from '../../components/fees/PaymentRow'
import ReminderButton from '../../components/fees/ReminderButton'
import { useCanEditFees } from '../../components/fees/useCanEditFees'
import { useEditItem } from '../../components/lists/useEditItem'
import DetailLayout from '../../components/records/DetailLayout'
import RecordLoader from '../../components/records/RecordLoader'
import { useDeleteItem } from '../../components/records/useDeleteItem'
import OwnerOnly from '../../components/studio/OwnerOnly'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { feeResource, useFee } from '../../queries/fees'
import { usePayments } from '../../queries/payments'
import { canRecordPayment, isFeePaid } from '../../utils/fees'

const summarizeFee = ({ amount, paidAmount, balance, isOverdue }) => ({
  total: amount,
  paid: paidAmount,
  balance,
  overdue: isOverdue ? balance : '0.00',
})

function FeeDetail({ fee, project, onRefresh }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useFormat()
  const canEdit = useCanEditFees(project)
  const paymentQuery = usePayments(project.id)
  const deleteItem = useDeleteItem(feeResource, fee, t('fees.deleteTitle'))
  const editItem = useEditItem(ROUTES.feeForm, fee)
  const hasNoPayments = paymentQuery.data && fee.payments.length === 0
  const isPending = Boolean(fee.sync)
  const recordPayment = () =>
    navigation.navigate(ROUTES.paymentForm, { projectId: project.id, feeId: fee.id })

  return (
    <DetailLayout
      title={fee.title}
      record={fee}
      project={project}
      menuItems={canEdit ? [editItem, hasNoPayments && deleteItem] : []}
      onRefresh={onRefresh}
      footer={
        canEdit &&
        canRecordPayment(fee) && <Button icon={Plus} label={t('payments.record')} onPress={recordPayment} />
      }
    >
      <FeePlanNotice />
      <BalanceCard
        summary={summarizeFee(fee)}
        isPending={isPending}
        badge={<FeeBadge fee={fee} />}
        note={t('fees.dueOn', { date: formatDate(fee.dueDate) })}
      />
      <Section title={t('payments.listTitle')}>
        {!paymentQuery.data && <QueryFallback query={paymentQuery} />}
        {hasNoPayments && (
          <Card>
            <AppText color="textMuted">{t('payments.empty')}</AppText>
          </Card>
        )}
        {fee.payments.length > 0 && (
          <RowGroup>
            {fee.payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} canVoid={canEdit} />
            ))}
          </RowGroup>
        )}
      </Section>
      {!isFeePaid(fee) && (
        <ReminderButton project={project} fees={[fee]} balance={fee.balance} disabled={isPending} />
      )}
    </DetailLayout>
  )
}

function FeeLoader({ projectId, id }) {
  const { t } = useTranslation()
  const query = useFee(projectId, id)
  return (
    <RecordLoader title={t('fees.stage')} projectId={projectId} query={query}>
      {(fee, project) => <FeeDetail fee={fee} project={project} onRefresh={query.refetch} />}
    </RecordLoader>
  )
}

export default function FeeScreen({ route }) {
  const { t } = useTranslation()
  return (
    <OwnerOnly title={t('fees.title')} message={t('fees.ownerOnly')}>
      <FeeLoader {...route.params} />
    </OwnerOnly>
  )
}
