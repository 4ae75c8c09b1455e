import { useQuery } from '@tanstack/react-query'
import { ALL_PROJECTS } from '../services/cache/recordCache'
import { useMemberServices } from '../services/contexts'

/** `isShown` is false while the tab is in the background, where changes need not refetch it. */
export function useInsights(days, isShown) {
  const { api } = useMemberServices()
  return useQuery({
    queryKey: ['insights', ALL_PROJECTS, days],
    queryFn: () => api.get('/insights', { params: { query: { days } } }),
    enabled: isShown,
  })
}
