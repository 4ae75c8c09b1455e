import { useMutation, useQuery } from '@tanstack/react-query'
import { ALL_PROJECTS } from '../services/cache/recordCache'
import { useMemberServices } from '../services/contexts'
import { useOutboxState, useRecords } from './records'
import { useRecordWrites } from './recordWrites'

/** @type {import('./records').Resource} */
const eventResource = { name: 'events', isPaged: true, getTitle: (event) => event.actor }

/** Returns what clients did in every project, newest first. */
export const useEvents = () => useRecords(eventResource, ALL_PROJECTS)

export function useUnreadCount() {
  const { api } = useMemberServices()
  const { data } = useQuery({
    queryKey: [eventResource.name, ALL_PROJECTS, 'unread-count'],
    queryFn: () => api.get('/events/unread-count'),
  })
  const unsentReadCount = useOutboxState(
    ({ operations }) => operations.filter(({ resource }) => resource === eventResource.name).length,
  )
  return Math.max((data?.unreadCount ?? 0) - unsentReadCount, 0)
}

/** Returns `markRead(event)`, which goes through the outbox. */
export function useMarkEventRead() {
  const { queueAction } = useRecordWrites(eventResource)
  return (event) => queueAction(event, 'read', { localValues: { read: true } })
}

export function useMarkAllEventsRead() {
  const { api, queryClient } = useMemberServices()
  return useMutation({
    mutationFn: () => api.post('/events/read-all'),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [eventResource.name] }),
  })
}
