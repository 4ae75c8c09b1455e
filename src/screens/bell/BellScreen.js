import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import EventCard from '../../components/bell/EventCard'
import EmptyState from '../../components/common/EmptyState'
import RecordList from '../../components/common/RecordList'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import Section from '../../components/common/Section'
import SyncBanner from '../../components/sync/SyncBanner'
import { READABLE_WIDTH, spacing } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useFormat } from '../../hooks/useFormat'
import { getItemRoute } from '../../navigation/itemRoutes'
import { ROUTES } from '../../navigation/routeNames'
import { useEvents, useMarkAllEventsRead, useMarkEventRead, useUnreadCount } from '../../queries/events'

export default function BellScreen({ navigation }) {
  const { t } = useTranslation()
  const { getDate, formatDay } = useFormat()
  const { showError } = useFeedback()
  const query = useEvents()
  const unreadCount = useUnreadCount()
  const markRead = useMarkEventRead()
  const markAllRead = useMarkAllEventsRead()

  const markAllAction = unreadCount > 0 && {
    label: t('bell.markAllRead'),
    'aria-label': t('bell.markAllRead'),
    isLoading: markAllRead.isPending,
    onPress: () => markAllRead.mutateAsync().catch(showError),
  }
  const projectsAction = {
    label: t('bell.openProjects'),
    variant: 'secondary',
    onPress: () => navigation.popTo(ROUTES.tabs, { screen: ROUTES.projects }),
  }

  function openEvent(event) {
    if (!event.read) markRead(event).catch(showError)
    navigation.navigate(...getItemRoute({ ...event, itemType: event.refType, itemId: event.refId }))
  }

  function renderEvent(event, index) {
    const card = <EventCard event={event} onPress={() => openEvent(event)} />
    const date = getDate(event.createdAt)
    if (index > 0 && date === getDate(query.data[index - 1].createdAt)) return card
    return (
      <Section title={formatDay(date)} action={index === 0 && markAllAction}>
        {card}
      </Section>
    )
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('bell.title')}
        subtitle={unreadCount > 0 && t('bell.unreadCount', { count: unreadCount })}
      />
      <View style={styles.column}>
        <SyncBanner style={styles.banner} />
        <RecordList
          query={query}
          renderRecord={renderEvent}
          empty={
            <EmptyState
              icon={Bell}
              title={t('bell.emptyTitle')}
              message={t('bell.empty')}
              action={projectsAction}
            />
          }
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  banner: { marginHorizontal: spacing.gutter },
})
