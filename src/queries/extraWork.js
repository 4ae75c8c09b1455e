import { useQuery } from '@tanstack/react-query'
import { useMemberServices } from '../services/contexts'
import { APPROVABLE_DEFAULTS, useApprovableRecord, useApprovableRecords } from './approvableRecords'
import { useIsUnsent, useOutboxState } from './records'

/** @type {import('./records').Resource} */
export const extraWorkResource = {
  name: 'extra-work',
  photoParentType: 'extra',
  getTitle: (item) => item.description.split('\n')[0],
  defaults: { ...APPROVABLE_DEFAULTS, status: 'draft', clientComment: '' },
  compare: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
}

export const useExtraWorkItems = (projectId) => useApprovableRecords(extraWorkResource, projectId)

export const useExtraWorkItem = (projectId, id) => useApprovableRecord(extraWorkResource, projectId, id)

export const getExtraWorkSummaryOptions = (api, projectId) => ({
  queryKey: [extraWorkResource.name, projectId, 'summary'],
  queryFn: () => api.get('/extra-work/summary', { params: { query: { projectId } } }),
})

/** Returns the server's totals of the approved items and of those that wait for the client. */
export function useExtraWorkSummary(projectId) {
  const { api } = useMemberServices()
  return useQuery({ ...getExtraWorkSummaryOptions(api, projectId), enabled: !useIsUnsent(projectId) })
}

/** Returns whether unsent work can change the totals. A new item cannot, because it is a draft. */
export const useHasUnsentExtraWorkChange = (projectId) =>
  useOutboxState(({ operations }) =>
    operations.some(
      (operation) =>
        operation.resource === extraWorkResource.name &&
        operation.projectId === projectId &&
        operation.type !== 'create',
    ),
  )
