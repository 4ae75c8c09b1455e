import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { ALL_PROJECTS } from '../services/cache/recordCache'
import { useMemberServices } from '../services/contexts'
import { CURSOR_PAGING, buildListQuery, flattenPages } from './paging'

const PATH_BY_SECTION = {
  waitingOnClients: '/overview/waiting-on-clients',
  recentVisits: '/overview/recent-visits',
  unvisitedSites: '/overview/unvisited-sites',
  fees: '/overview/fees',
  changedProjects: '/overview/changed-projects',
}

export function useOverview() {
  const { api } = useMemberServices()
  return useQuery({ queryKey: ['overview', ALL_PROJECTS], queryFn: () => api.get('/overview') })
}

/** Returns all rows of one `section`, which is its key in the Overview. */
export function useOverviewSection(section) {
  const { api } = useMemberServices()
  const query = useInfiniteQuery({
    queryKey: ['overview', ALL_PROJECTS, section],
    queryFn: ({ pageParam }) =>
      api.get(PATH_BY_SECTION[section], { params: { query: { cursor: pageParam ?? undefined } } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  })
  return buildListQuery(query, query.data)
}
