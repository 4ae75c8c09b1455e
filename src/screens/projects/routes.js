import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import ExportScreen from './ExportScreen'
import ProjectFormScreen from './ProjectFormScreen'
import ProjectScreen from './ProjectScreen'
import SitePinScreen from './SitePinScreen'

export const projectsRoutes = [
  { name: ROUTES.project, component: ProjectScreen },
  { name: ROUTES.projectForm, component: ProjectFormScreen, options: FORM_OPTIONS },
  { name: ROUTES.sitePin, component: SitePinScreen },
  { name: ROUTES.projectExport, component: ExportScreen },
]
