import { ROUTES } from '../../navigation/routeNames'
import { FORM_OPTIONS } from '../../navigation/screenOptions'
import QueryFormScreen from './QueryFormScreen'
import QueryScreen from './QueryScreen'

export const siteQueriesRoutes = [
  { name: ROUTES.query, component: QueryScreen },
  { name: ROUTES.queryForm, component: QueryFormScreen, options: FORM_OPTIONS },
]
