import { ROUTES } from '../../navigation/routeNames'
import SyncScreen from './SyncScreen'

export const syncRoutes = [{ name: ROUTES.sync, component: SyncScreen }]
