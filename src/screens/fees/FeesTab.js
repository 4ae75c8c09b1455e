import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Button from '../../components/common/Button'
import ErrorNotice from '../../components/common/ErrorNotice'
import Footer from '../../components/common/Footer'
import QueryFallback from '../../components/common/QueryFallback'
import RowGroup from '../../components/common/RowGroup'
import ScrollContent from '../../components/common/ScrollContent'
import Section from '../../components/common/Section'
import BalanceCard from '../../components/fees/BalanceCard'
import FeePlanNotice from '../../components/fees/FeePlanNotice'
import FeeRow from '../../components/fees/FeeRow'
import FeesEmptyState from '../../components/fees/FeesEmptyState'
import FeeSharing from '../../components/fees/FeeSharing'
import { useCanEditFees } from '../../components/fees/useCanEditFees'
import TabSplitView from '../../components/lists/TabSplitView'
import { spacing } from '../../constants/spacing'
import { useDetailPane } from '../../navigation/detailPane'
import { ROUTES } from '../../navigation/routeNames'
import { useFeeSummary, useFees } from '../../queries/fees'
import { useOutboxState } from '../../queries/records'
import { useIsOwner } from '../../queries/session'
import { canRecordPayment, isFeeOperation, isFeePaid } from '../../utils/fees'
import FeeScreen from './FeeScreen'

function FeeList({ project, query }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { selectedId } = useDetailPane()
  const canEdit = useCanEditFees(project)
  const summaryQuery = useFeeSummary(project.id)
  const isPending = useOutboxState(({ operations }) =>
    operations.some((operation) => isFeeOperation(operation) && operation.projectId === project.id),
  )
  const fees = query.data ?? []
  const summary = summaryQuery.data
  const addFee = () => navigation.navigate(ROUTES.feeForm, { projectId: project.id })
  const recordPayment = () => navigation.navigate(ROUTES.paymentForm, { projectId: project.id })
  // An open detail pane has its own "Record payment".
  const offersPayment = fees.some(canRecordPayment) && !selectedId
  const mainAction = offersPayment
    ? { label: t('payments.record'), onPress: recordPayment }
    : { label: t('fees.add'), onPress: addFee, variant: selectedId ? 'secondary' : 'primary' }

  return (
    <>
      <ScrollContent
        onRefresh={() => Promise.all([query.refetch(), summaryQuery.refetch()])}
        style={styles.content}
      >
        {!query.data && <QueryFallback query={query} />}
        {query.data?.length === 0 && <FeesEmptyState />}
        {fees.length > 0 && (
          <>
            <FeePlanNotice />
            {summary ? (
              <BalanceCard summary={summary} isPending={isPending} />
            ) : (
              <ErrorNotice error={summaryQuery.error} onRetry={() => summaryQuery.refetch()} />
            )}
            <Section
              title={t('fees.stages')}
              action={canEdit && offersPayment && { label: t('common.add'), onPress: addFee }}
            >
              <RowGroup>
                {fees.map((fee) => (
                  <FeeRow key={fee.id} fee={fee} />
                ))}
              </RowGroup>
            </Section>
            <FeeSharing project={project} fees={fees} summary={summary} isPending={isPending} />
          </>
        )}
      </ScrollContent>
      {canEdit && (
        <Footer>
          <Button icon={Plus} {...mainAction} />
        </Footer>
      )}
    </>
  )
}

function FeeSplitView({ project }) {
  const { t } = useTranslation()
  const query = useFees(project.id)

  return (
    <TabSplitView
      DetailScreen={FeeScreen}
      routeName={ROUTES.fee}
      records={query.data}
      initialRecord={query.data?.find((fee) => !isFeePaid(fee))}
      placeholder={{ icon: ReceiptText, title: t('fees.chooseTitle'), message: t('fees.choose') }}
    >
      <FeeList project={project} query={query} />
    </TabSplitView>
  )
}

export default function FeesTab({ project }) {
  return useIsOwner() && <FeeSplitView project={project} />
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.medium },
})
