import { ROUTES } from '../../navigation/routeNames'
import AccountScreen from './AccountScreen'

export const accountRoutes = [{ name: ROUTES.account, component: AccountScreen }]
