import { ROUTES } from '../../navigation/routeNames'
import { tourRoutes } from '../auth/routes'
import AccountScreen from './AccountScreen'

export const accountRoutes = [{ name: ROUTES.account, component: AccountScreen }, ...tourRoutes]
