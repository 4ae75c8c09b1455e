import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { getCursor } from '../services/api/client'
import { ALL_PROJECTS } from '../services/cache/recordCache'
import { useMemberServices } from '../services/contexts'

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
  const { data, error, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: ['overview', ALL_PROJECTS, section],
    queryFn: ({ pageParam }) =>
      api.get(PATH_BY_SECTION[section], { params: { query: { cursor: pageParam ?? undefined } } }),
    initialPageParam: null,
    getNextPageParam: (page) => getCursor(page.next),
    select: ({ pages }) => pages.flatMap((page) => page.results),
  })
  return {
    data,
    error,
    isFetching,
    hasNextPage,
    refetch,
    loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
  }
}
