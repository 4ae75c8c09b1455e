import { StackActions, useNavigation } from '@react-navigation/native'
import { useCallback, useSyncExternalStore } from 'react'
import MainMenu from './MainMenu'
import { ROUTES } from './routeNames'

const VIEWER_ROUTE_NAMES = [ROUTES.photoViewer, ROUTES.drawingViewer]

function getActiveTab(rootState) {
  const tabState = rootState?.routes[0].state
  return tabState?.routes[tabState.index].name ?? ROUTES.overview
}

/** A tablet's navigation. It is a sibling of the stack navigator, so pushed screens show it, except the viewers. */
export default function SideMenu({ navigationRef }) {
  const navigation = useNavigation()
  const subscribe = useCallback((listener) => navigationRef.addListener('state', listener), [navigationRef])
  const activeTab = useSyncExternalStore(subscribe, () =>
    getActiveTab(navigationRef.isReady() ? navigationRef.getRootState() : undefined),
  )
  const isViewerOpen = useSyncExternalStore(
    subscribe,
    () => navigationRef.isReady() && VIEWER_ROUTE_NAMES.includes(navigationRef.getCurrentRoute().name),
  )
  if (isViewerOpen) return null

  return (
    <MainMenu
      isVertical
      activeTab={activeTab}
      onOpenTab={(screen) => navigation.dispatch(StackActions.popTo(ROUTES.tabs, { screen }))}
      onLogVisit={() =>
        navigation.navigate(ROUTES.visitForm, {
          projectId: navigationRef.getCurrentRoute().params?.projectId,
        })
      }
    />
  )
}
