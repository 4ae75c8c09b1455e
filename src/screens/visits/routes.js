import { ROUTES } from '../../navigation/routeNames'
import VisitScreen from './VisitScreen'

export const visitsRoutes = [{ name: ROUTES.visit, component: VisitScreen }]
