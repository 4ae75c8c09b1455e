import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import SpecFormScreen from './SpecFormScreen'
import SpecScreen from './SpecScreen'

export const specsRoutes = [
  { name: ROUTES.spec, component: SpecScreen },
  { name: ROUTES.specForm, component: SpecFormScreen, options: FORM_OPTIONS },
]
