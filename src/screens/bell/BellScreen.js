import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import EventCard from '../../components/bell/EventCard'
import EmptyState from '../../components/common/EmptyState'
import RecordList from '../../components/common/RecordList'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import Section from '../../components/common/Section'
import SyncBanner from '../../components/sync/SyncBanner'
import { spacing } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { useEvents, useMarkAllEventsRead, useUnreadCount } from '../../queries/events'
import ItemSplitView from '../overview/ItemSplitView'

export default function BellScreen({ navigation }) {
  const { t } = useTranslation()
  const { getDate, formatDay } = useFormat()
  const { showError } = useFeedback()
  const query = useEvents()
  const unreadCount = useUnreadCount()
  const { mutateAsync, isPending } = useMarkAllEventsRead()
  const markAllRead = () => mutateAsync().catch((error) => showError(error, markAllRead))

  const markAllAction = unreadCount > 0 && {
    label: t('bell.markAllRead'),
    'aria-label': t('bell.markAllRead'),
    isLoading: isPending,
    onPress: markAllRead,
  }
  const projectsAction = {
    label: t('bell.openProjects'),
    variant: 'secondary',
    onPress: () => navigation.popTo(ROUTES.tabs, { screen: ROUTES.projects }),
  }

  function renderEvent(event, index) {
    const card = <EventCard event={event} />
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
      <SyncBanner style={styles.banner} />
      <ItemSplitView isEmpty={!query.data?.length}>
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
      </ItemSplitView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter },
})
