import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import ProjectFormScreen from './ProjectFormScreen'

export const projectsRoutes = [
  { name: ROUTES.projectForm, component: ProjectFormScreen, options: FORM_OPTIONS },
]
