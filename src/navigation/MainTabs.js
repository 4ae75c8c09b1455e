import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useIsTablet } from '../hooks/useIsTablet'
import InsightsScreen from '../screens/insights/InsightsScreen'
import OverviewScreen from '../screens/overview/OverviewScreen'
import ProjectsScreen from '../screens/projects/ProjectsScreen'
import StudioScreen from '../screens/studio/StudioScreen'
import MainMenu from './MainMenu'
import { ROUTES } from './routeNames'

const Tabs = createBottomTabNavigator()

function renderBottomBar({ state, navigation }) {
  return (
    <MainMenu
      activeTab={state.routes[state.index].name}
      onOpenTab={(name) => navigation.navigate(name)}
      onLogVisit={() => navigation.navigate(ROUTES.visitForm)}
    />
  )
}

export default function MainTabs() {
  const isTablet = useIsTablet()
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={isTablet ? () => null : renderBottomBar}>
      <Tabs.Screen name={ROUTES.overview} component={OverviewScreen} />
      <Tabs.Screen name={ROUTES.projects} component={ProjectsScreen} />
      <Tabs.Screen name={ROUTES.insights} component={InsightsScreen} />
      <Tabs.Screen name={ROUTES.studio} component={StudioScreen} />
    </Tabs.Navigator>
  )
}
