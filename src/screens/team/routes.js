import { ROUTES } from '../../navigation/routeNames'
import TeamScreen from './TeamScreen'

export const teamRoutes = [{ name: ROUTES.team, component: TeamScreen }]
