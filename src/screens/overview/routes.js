import { ROUTES } from '../../navigation/routeNames'
import OverviewSectionScreen from './OverviewSectionScreen'

export const overviewRoutes = [{ name: ROUTES.overviewSection, component: OverviewSectionScreen }]
