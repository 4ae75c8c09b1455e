import { ROUTES } from '../../navigation/routeNames'
import SearchScreen from './SearchScreen'

export const searchRoutes = [{ name: ROUTES.search, component: SearchScreen }]
