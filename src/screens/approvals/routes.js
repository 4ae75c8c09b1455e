import { ROUTES } from '../../navigation/routeNames'
import DecisionScreen from './DecisionScreen'

export const approvalsRoutes = [{ name: ROUTES.decision, component: DecisionScreen }]
