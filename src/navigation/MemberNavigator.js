import { useNavigationContainerRef } from '@react-navigation/native'
import { usePhoneAlerts } from '../components/alerts/usePhoneAlerts'
import { useRoleChangeToast } from '../components/team/useRoleChange'
import { useIsTablet } from '../hooks/useIsTablet'
import { usePhotoRecovery } from '../hooks/usePhotoPicker'
import { useFeeDraftCleanup } from '../queries/fees'
import { useProjectPrefetch } from '../queries/prefetch'
import { useDrawingDownloads } from '../queries/revisions'
import { useMeRefresh } from '../queries/session'
import { createLinking } from './linking'
import MainTabs from './MainTabs'
import { memberRoutes } from './memberRoutes'
import { ROUTES } from './routeNames'
import SideMenu from './SideMenu'
import StackContainer from './StackContainer'

const routes = [{ name: ROUTES.tabs, component: MainTabs }, ...memberRoutes]
const linking = createLinking(memberRoutes)

/** Work that runs whichever screen is open. It is a component so that its updates redraw nothing else. */
function BackgroundTasks({ hasRoleChanged }) {
  useMeRefresh()
  useProjectPrefetch()
  usePhoneAlerts()
  useFeeDraftCleanup()
  useDrawingDownloads()
  usePhotoRecovery()
  useRoleChangeToast(hasRoleChanged)
  return null
}

export default function MemberNavigator({ hasRoleChanged }) {
  const navigationRef = useNavigationContainerRef()
  const sideMenu = useIsTablet() && <SideMenu navigationRef={navigationRef} />

  return (
    <StackContainer routes={routes} linking={linking} navigationRef={navigationRef} sideMenu={sideMenu}>
      <BackgroundTasks hasRoleChanged={hasRoleChanged} />
    </StackContainer>
  )
}
