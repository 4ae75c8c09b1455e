import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import ProjectFormScreen from './ProjectFormScreen'
import ProjectScreen from './ProjectScreen'

export const projectsRoutes = [
  { name: ROUTES.project, component: ProjectScreen },
  { name: ROUTES.projectForm, component: ProjectFormScreen, options: FORM_OPTIONS },
]
