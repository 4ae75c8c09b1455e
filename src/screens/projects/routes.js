import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import ExportScreen from './ExportScreen'
import ProjectFormScreen from './ProjectFormScreen'
import ProjectScreen from './ProjectScreen'
import SitePinScreen from './SitePinScreen'

export const projectsRoutes = [
  { name: ROUTES.project, component: ProjectScreen },
  { name: ROUTES.projectForm, component: ProjectFormScreen, options: FORM_OPTIONS },
  // From iOS 26 a swipe anywhere goes back, which would compete with a drag of the map or the pin.
  { name: ROUTES.sitePin, component: SitePinScreen, options: { fullScreenGestureEnabled: false } },
  { name: ROUTES.projectExport, component: ExportScreen },
]
