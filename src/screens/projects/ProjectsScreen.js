import Archive from 'lucide-react-native/icons/archive'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import Chips from '../../components/common/Chips'
import EmptyState from '../../components/common/EmptyState'
import IconButton from '../../components/common/IconButton'
import RecordList from '../../components/common/RecordList'
import Screen from '../../components/common/Screen'
import TabHeader from '../../components/common/TabHeader'
import ProjectCard from '../../components/projects/ProjectCard'
import { useNewProject } from '../../components/projects/useNewProject'
import { ROUTES } from '../../navigation/routeNames'
import { useProjects } from '../../queries/projects'
import { useIsOwner } from '../../queries/session'

const STATUSES = ['active', 'archived']
const MIN_COLUMN_WIDTH = 360

function EmptyProjects({ status, hasProjects, onCreate }) {
  const { t } = useTranslation()
  const isOwner = useIsOwner()
  if (status === 'archived') {
    return (
      <EmptyState icon={Archive} title={t('projects.noArchivedTitle')} message={t('projects.noArchived')} />
    )
  }
  return (
    <EmptyState
      title={t(hasProjects ? 'projects.noActiveTitle' : 'projects.emptyTitle')}
      message={t(isOwner ? 'projects.empty' : 'projects.emptyForTeammate')}
      action={isOwner && { icon: Plus, label: t('projects.create'), onPress: onCreate }}
    />
  )
}

export default function ProjectsScreen({ navigation }) {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const query = useProjects()
  const isOwner = useIsOwner()
  const openNewProject = useNewProject()
  const [status, setStatus] = useState('active')

  const selectProjects = (value) => query.data?.filter((project) => project.status === value) ?? []
  const hasProjects = query.data?.length > 0
  const options = STATUSES.map((value) => ({
    value,
    label: t(`projects.statuses.${value}`),
    count: selectProjects(value).length,
  }))

  return (
    <Screen>
      <TabHeader title={t('navigation.projects')}>
        <IconButton
          icon={Search}
          label={t('projects.search')}
          onPress={() => navigation.navigate(ROUTES.search)}
        />
        {isOwner && (
          <IconButton icon={Plus} variant="accent" label={t('projects.new')} onPress={openNewProject} />
        )}
      </TabHeader>
      <RecordList
        query={query}
        records={selectProjects(status)}
        hasPhotos
        numColumns={Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH))}
        header={hasProjects && <Chips options={options} value={status} onChange={setStatus} />}
        empty={
          <EmptyProjects
            status={hasProjects ? status : 'active'}
            hasProjects={hasProjects}
            onCreate={openNewProject}
          />
        }
        renderRecord={(project) => (
          <ProjectCard
            project={project}
            onPress={() => navigation.navigate(ROUTES.project, { projectId: project.id })}
          />
        )}
      />
    </Screen>
  )
}
