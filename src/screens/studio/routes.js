import { ROUTES } from '../../navigation/routeNames'
import SettingsScreen from './SettingsScreen'

export const studioRoutes = [{ name: ROUTES.settings, component: SettingsScreen }]
