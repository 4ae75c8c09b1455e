import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import VisitFormScreen from './VisitFormScreen'
import VisitScreen from './VisitScreen'

export const visitsRoutes = [
  { name: ROUTES.visit, component: VisitScreen },
  { name: ROUTES.visitForm, component: VisitFormScreen, options: FORM_OPTIONS },
]
