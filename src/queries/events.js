import { useMutation, useQuery } from '@tanstack/react-query'
import { ALL_PROJECTS } from '../services/cache/recordCache'
import { useMemberServices } from '../services/contexts'
import { useRecords } from './records'

/** @type {import('./records').Resource} */
const eventResource = { name: 'events', isPaged: true, getTitle: (event) => event.refTitle }

/** Returns what clients did in every project, newest first. */
export const useEvents = () => useRecords(eventResource, ALL_PROJECTS)

export function useUnreadCount() {
  const { api } = useMemberServices()
  const { data } = useQuery({
    queryKey: [eventResource.name, ALL_PROJECTS, 'unread-count'],
    queryFn: () => api.get('/events/unread-count'),
  })
  return data?.unreadCount ?? 0
}

function useEventMutation(getPath) {
  const { api, queryClient } = useMemberServices()
  return useMutation({
    mutationFn: (event) => api.post(getPath(event)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [eventResource.name] }),
  })
}

/** Returns the mutation `mutate(event)`. */
export const useMarkEventRead = () => useEventMutation((event) => `/events/${event.id}/read`)

export const useMarkAllEventsRead = () => useEventMutation(() => '/events/read-all')
