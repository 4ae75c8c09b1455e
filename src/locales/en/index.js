import account from './account.json'
import approvals from './approvals.json'
import auth from './auth.json'
import bell from './bell.json'
import common from './common.json'
import drawings from './drawings.json'
import extraWork from './extraWork.json'
import fees from './fees.json'
import insights from './insights.json'
import lists from './lists.json'
import overview from './overview.json'
import plans from './plans.json'
import projects from './projects.json'
import reports from './reports.json'
import search from './search.json'
import siteQueries from './siteQueries.json'
import snags from './snags.json'
import specs from './specs.json'
import stages from './stages.json'
import studio from './studio.json'
import team from './team.json'
import visits from './visits.json'

export default [
  account,
  approvals,
  auth,
  bell,
  common,
  drawings,
  extraWork,
  fees,
  insights,
  lists,
  overview,
  plans,
  projects,
  reports,
  search,
  siteQueries,
  snags,
  specs,
  stages,
  studio,
  team,
  visits,
]
