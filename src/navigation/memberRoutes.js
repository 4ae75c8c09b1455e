import { accountRoutes } from '../screens/account/routes'
import { approvalsRoutes } from '../screens/approvals/routes'
import { tourRoutes } from '../screens/auth/routes'
import { bellRoutes } from '../screens/bell/routes'
import { drawingsRoutes } from '../screens/drawings/routes'
import { extraWorkRoutes } from '../screens/extraWork/routes'
import { feesRoutes } from '../screens/fees/routes'
import { overviewRoutes } from '../screens/overview/routes'
import { photosRoutes } from '../screens/photos/routes'
import { plansRoutes } from '../screens/plans/routes'
import { projectsRoutes } from '../screens/projects/routes'
import { reportsRoutes } from '../screens/reports/routes'
import { searchRoutes } from '../screens/search/routes'
import { siteQueriesRoutes } from '../screens/siteQueries/routes'
import { snagsRoutes } from '../screens/snags/routes'
import { specsRoutes } from '../screens/specs/routes'
import { stagesRoutes } from '../screens/stages/routes'
import { studioRoutes } from '../screens/studio/routes'
import { syncRoutes } from '../screens/sync/routes'
import { teamRoutes } from '../screens/team/routes'
import { visitsRoutes } from '../screens/visits/routes'

/** The `{ name, component, options }` of every screen that is pushed over the main tabs. */
export const memberRoutes = [
  ...accountRoutes,
  ...approvalsRoutes,
  ...bellRoutes,
  ...drawingsRoutes,
  ...extraWorkRoutes,
  ...feesRoutes,
  ...overviewRoutes,
  ...photosRoutes,
  ...plansRoutes,
  ...projectsRoutes,
  ...reportsRoutes,
  ...searchRoutes,
  ...siteQueriesRoutes,
  ...snagsRoutes,
  ...specsRoutes,
  ...stagesRoutes,
  ...studioRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...tourRoutes,
  ...visitsRoutes,
]
