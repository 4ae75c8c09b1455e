import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import MenuButton from '../../components/common/MenuButton'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import CoverLayout from '../../components/projects/CoverLayout'
import { describeProject } from '../../components/projects/describeProject'
import HubButtons from '../../components/projects/HubButtons'
import HubNotices from '../../components/projects/HubNotices'
import HubTabs from '../../components/projects/HubTabs'
import { useProjectActions } from '../../components/projects/useProjectActions'
import RecordLoader from '../../components/records/RecordLoader'
import { useIsTablet } from '../../hooks/useIsTablet'
import { useIsOwner } from '../../queries/session'
import DrawingsTab from '../drawings/DrawingsTab'
import ExtraWorkTab from '../extraWork/ExtraWorkTab'
import FeesTab from '../fees/FeesTab'
import QueriesTab from '../siteQueries/QueriesTab'
import SnagsTab from '../snags/SnagsTab'
import SpecsTab from '../specs/SpecsTab'
import StagesTab from '../stages/StagesTab'
import VisitsTab from '../visits/VisitsTab'

const TAB_BY_NAME = {
  visits: VisitsTab,
  stages: StagesTab,
  drawings: DrawingsTab,
  specs: SpecsTab,
  snags: SnagsTab,
  queries: QueriesTab,
  extraWork: ExtraWorkTab,
  fees: FeesTab,
}

function ProjectHub({ project, requestedTab }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const isTablet = useIsTablet()
  const actions = useProjectActions(project)
  const tabNames = Object.keys(TAB_BY_NAME).filter((name) => isOwner || name !== 'fees')
  const tabName = tabNames.includes(requestedTab) ? requestedTab : 'visits'
  const Tab = TAB_BY_NAME[tabName]
  const tabs = (
    <HubTabs names={tabNames} selectedName={tabName} onSelect={(tab) => navigation.setParams({ tab })} />
  )
  // The compact header of a phone has no room for the two buttons, so its menu holds them.
  const buttonItems = isTablet ? [] : [actions.shareLink, actions.openPin]

  return (
    <Screen>
      {tabName === 'visits' && !isTablet ? (
        <CoverLayout project={project} actions={actions} tabs={tabs} />
      ) : (
        <>
          <ScreenHeader title={project.name} subtitle={isTablet && describeProject(t, project)}>
            {isTablet && <HubButtons actions={actions} style={styles.buttons} />}
            <MenuButton items={[...buttonItems, ...actions.menuItems]} />
          </ScreenHeader>
          {tabs}
          <HubNotices project={project} />
          <View style={styles.tab}>
            <Tab project={project} />
          </View>
        </>
      )}
      {actions.sheets}
    </Screen>
  )
}

export default function ProjectScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, tab } = route.params
  return (
    <RecordLoader title={t('projects.project')} projectId={projectId}>
      {(_, project) => <ProjectHub key={project.id} project={project} requestedTab={tab} />}
    </RecordLoader>
  )
}

const styles = StyleSheet.create({
  buttons: { maxWidth: '55%' },
  tab: { flex: 1 },
})
