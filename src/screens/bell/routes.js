import { ROUTES } from '../../navigation/routeNames'
import BellScreen from './BellScreen'

export const bellRoutes = [{ name: ROUTES.bell, component: BellScreen }]
