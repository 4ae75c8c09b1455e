import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/common/EmptyState'
import QueryFallback from '../../components/common/QueryFallback'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import { useNewProject } from '../../components/projects/useNewProject'
import ReadOnlyNotice from '../../components/records/ReadOnlyNotice'
import RecordLoader from '../../components/records/RecordLoader'
import EditVisitForm from '../../components/visits/EditVisitForm'
import NewVisitForm from '../../components/visits/NewVisitForm'
import { useProjects } from '../../queries/projects'
import { useIsOwner } from '../../queries/session'
import { useVisit } from '../../queries/visits'

function NewVisit({ projectId }) {
  const { t } = useTranslation()
  const query = useProjects()
  const isOwner = useIsOwner()
  const openNewProject = useNewProject()
  const activeProjects = query.data?.filter(({ status }) => status === 'active') ?? []
  const writableProjects = activeProjects.filter(({ readOnlyReason }) => !readOnlyReason)
  if (writableProjects.length > 0)
    return <NewVisitForm projects={writableProjects} openProjectId={projectId} />

  const createAction = {
    label: t('visits.createProject'),
    icon: Plus,
    onPress: openNewProject,
  }
  return (
    <Screen>
      <ScreenHeader title={t('visits.new')} isModal />
      <ScrollContent>
        <ReadOnlyNotice project={activeProjects[0]} />
        {query.data ? (
          <EmptyState
            title={t('visits.noProjectTitle')}
            message={t(isOwner ? 'visits.noProject' : 'visits.noProjectForTeammate')}
            action={isOwner && createAction}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  )
}

function EditVisit({ projectId, id }) {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t('visits.edit')} projectId={projectId} query={useVisit(projectId, id)}>
      {(visit, project) => <EditVisitForm visit={visit} project={project} />}
    </RecordLoader>
  )
}

export default function VisitFormScreen({ route }) {
  const { projectId, id } = route.params ?? {}
  if (id) return <EditVisit key={id} projectId={projectId} id={id} />
  return <NewVisit projectId={projectId} />
}
