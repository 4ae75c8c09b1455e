import Building from 'lucide-react-native/icons/building'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import Card from '../../components/common/Card'
import EmptyState from '../../components/common/EmptyState'
import IconButton from '../../components/common/IconButton'
import RecordList from '../../components/common/RecordList'
import Row from '../../components/common/Row'
import Screen from '../../components/common/Screen'
import TabHeader from '../../components/common/TabHeader'
import Thumbnail from '../../components/photos/Thumbnail'
import SyncBadge from '../../components/sync/SyncBadge'
import { ROUTES } from '../../navigation/routeNames'
import { useProjects } from '../../queries/projects'

export default function ProjectsScreen({ navigation }) {
  const { t } = useTranslation()
  const query = useProjects()

  return (
    <Screen>
      <TabHeader title={t('navigation.projects')}>
        <IconButton
          icon={Plus}
          variant="accent"
          label={t('projects.new')}
          onPress={() => navigation.navigate(ROUTES.projectForm)}
        />
      </TabHeader>
      <RecordList
        query={query}
        empty={<EmptyState title={t('projects.emptyTitle')} message={t('projects.empty')} />}
        renderRecord={(project) => (
          <Card isFlush onPress={() => navigation.navigate(ROUTES.project, { projectId: project.id })}>
            <Row
              title={project.name}
              subtitle={project.clientName}
              leading={<Thumbnail url={project.coverThumbnailUrl} icon={Building} />}
              trailing={<SyncBadge record={project} />}
            />
          </Card>
        )}
      />
    </Screen>
  )
}
