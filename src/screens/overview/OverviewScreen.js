import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import { useTranslation } from 'react-i18next'
import BellButton from '../../components/bell/BellButton'
import EmptyState from '../../components/common/EmptyState'
import IconButton from '../../components/common/IconButton'
import QueryFallback from '../../components/common/QueryFallback'
import Screen from '../../components/common/Screen'
import ScrollContent from '../../components/common/ScrollContent'
import TabHeader from '../../components/common/TabHeader'
import OverviewSections from '../../components/overview/OverviewSections'
import { useNewProject } from '../../components/projects/useNewProject'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { useOverview } from '../../queries/overview'
import { useProjects } from '../../queries/projects'
import { useIsOwner } from '../../queries/session'

function FirstProjectPrompt() {
  const { t } = useTranslation()
  const isOwner = useIsOwner()
  const openNewProject = useNewProject()
  return (
    <EmptyState
      title={t('overview.firstProjectTitle')}
      message={t(isOwner ? 'overview.firstProject' : 'overview.firstProjectByOwner')}
      action={
        isOwner && { label: t('overview.createFirstProject'), icon: Plus, onPress: () => openNewProject() }
      }
    />
  )
}

export default function OverviewScreen({ navigation }) {
  const { t } = useTranslation()
  const { formatDate, getToday } = useFormat()
  const query = useOverview()
  // The project list, unlike the Overview, includes a first project that was created offline.
  const isStudioEmpty = useProjects().data?.length === 0

  function renderContent() {
    if (isStudioEmpty) return <FirstProjectPrompt />
    return query.data ? <OverviewSections overview={query.data} /> : <QueryFallback query={query} />
  }

  return (
    <Screen>
      <TabHeader title={t('navigation.overview')} overline={formatDate(getToday(), { weekday: 'long' })}>
        {!isStudioEmpty && (
          <IconButton
            icon={Search}
            label={t('search.title')}
            onPress={() => navigation.navigate(ROUTES.search)}
          />
        )}
        <BellButton />
      </TabHeader>
      <ScrollContent isFullWidth onRefresh={query.refetch}>
        {renderContent()}
      </ScrollContent>
    </Screen>
  )
}
