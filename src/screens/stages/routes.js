import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import StageFormScreen from './StageFormScreen'
import StageScreen from './StageScreen'

export const stagesRoutes = [
  { name: ROUTES.stage, component: StageScreen },
  { name: ROUTES.stageForm, component: StageFormScreen, options: FORM_OPTIONS },
]
