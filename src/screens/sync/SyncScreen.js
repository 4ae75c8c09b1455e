import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/common/Button'
import EmptyState from '../../components/common/EmptyState'
import Footer from '../../components/common/Footer'
import Notice from '../../components/common/Notice'
import RecordList from '../../components/common/RecordList'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import OperationCard from '../../components/sync/OperationCard'
import { READABLE_WIDTH } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useOutboxState } from '../../queries/records'
import { useIsOnline } from '../../queries/session'
import { useMemberServices } from '../../services/contexts'

const compareFailedFirst = (first, second) => Boolean(second.failure) - Boolean(first.failure)

export default function SyncScreen() {
  const { t } = useTranslation()
  const { outbox } = useMemberServices()
  const { showError } = useFeedback()
  const isOnline = useIsOnline()
  const operations = useOutboxState((state) => [...state.operations].sort(compareFailedFirst))
  const hasOperations = operations.length > 0

  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} />
      <View style={styles.column}>
        <RecordList
          query={{ data: operations, refetch: outbox.retryPending }}
          header={
            !isOnline &&
            hasOperations && (
              <Notice tone="warning" icon={CloudOff} message={t('sync.savedOnPhone')} style={styles.notice} />
            )
          }
          renderRecord={(operation) => <OperationCard operation={operation} />}
          empty={
            <EmptyState
              icon={CloudCheck}
              tone="success"
              title={t('sync.emptyTitle')}
              message={t('sync.empty')}
            />
          }
        />
      </View>
      {hasOperations && (
        <Footer>
          <Button
            label={t('sync.retryAll')}
            icon={RefreshCw}
            onPress={() => outbox.retry(operations).catch(showError)}
          />
        </Footer>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  notice: { marginBottom: 6 },
})
