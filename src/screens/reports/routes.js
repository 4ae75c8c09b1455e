import { ROUTES } from '../../navigation/routeNames'
import ReportScreen from './ReportScreen'

export const reportsRoutes = [{ name: ROUTES.report, component: ReportScreen }]
