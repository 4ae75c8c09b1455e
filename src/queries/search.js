import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { ALL_PROJECTS } from '../services/cache/recordCache'
import { useMemberServices } from '../services/contexts'
import { matchesSearch } from '../utils/searchText'
import { useProjects } from './projects'

const OFFLINE_RESULT_COUNT = 20

export function useSearch(text) {
  const { api } = useMemberServices()
  return useQuery({
    queryKey: ['search', ALL_PROJECTS, text],
    queryFn: () => api.get('/search', { params: { query: { q: text } } }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isTemporary: true },
  })
}

/** Returns the cached projects whose name or client matches `text`, as search results. It needs no connection. */
export function useOfflineSearch(text) {
  const projects = useProjects().data ?? []
  return projects
    .filter(({ name, clientName }) => matchesSearch(`${name} ${clientName}`, text))
    .slice(0, OFFLINE_RESULT_COUNT)
    .map(({ id, name, clientName, coverThumbnailUrl }) => ({
      type: 'project',
      id,
      projectId: id,
      title: name,
      excerpt: clientName,
      thumbnailUrl: coverThumbnailUrl,
    }))
}
