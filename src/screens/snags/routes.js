import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import SnagFormScreen from './SnagFormScreen'
import SnagScreen from './SnagScreen'

export const snagsRoutes = [
  { name: ROUTES.snag, component: SnagScreen },
  { name: ROUTES.snagForm, component: SnagFormScreen, options: FORM_OPTIONS },
]
