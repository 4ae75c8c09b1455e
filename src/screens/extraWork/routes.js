import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import ExtraWorkFormScreen from './ExtraWorkFormScreen'
import ExtraWorkScreen from './ExtraWorkScreen'

export const extraWorkRoutes = [
  { name: ROUTES.extraWork, component: ExtraWorkScreen },
  { name: ROUTES.extraWorkForm, component: ExtraWorkFormScreen, options: FORM_OPTIONS },
]
