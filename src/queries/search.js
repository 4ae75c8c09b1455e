import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { ALL_PROJECTS } from '../services/cache/recordCache'
import { useMemberServices } from '../services/contexts'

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
