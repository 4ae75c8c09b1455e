import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { ALL_PROJECTS } from '../services/cache/recordCache'
import { useMemberServices } from '../services/contexts'
import { applyOperations } from '../services/outbox/applyOperations'
import { CURSOR_PAGING, buildListQuery, flattenPages } from './paging'
import { useProjects } from './projects'
import { useOutboxState } from './records'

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

/** Returns the server's recent visit `rows`, after a row for each visit that is only on this phone. */
export function useRowsWithUnsentVisits(rows) {
  const projects = useProjects().data ?? []
  const operations = useOutboxState((state) =>
    state.operations.filter(({ resource }) => resource === 'visits'),
  )
  const unsentRows = applyOperations([], operations)
    .filter((visit) => !rows.some(({ id }) => id === visit.id))
    .map(({ id, projectId, note, photos, sync }) => ({
      type: 'visit',
      id,
      projectId,
      projectName: projects.find((project) => project.id === projectId)?.name,
      title: note,
      photo: photos[0],
      sync,
    }))
  return [...unsentRows.reverse(), ...rows]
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
