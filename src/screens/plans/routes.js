import { ROUTES } from '../../navigation/routeNames'
import PlansScreen from './PlansScreen'

export const plansRoutes = [{ name: ROUTES.plans, component: PlansScreen }]
