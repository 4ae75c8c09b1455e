import { useMemberServices } from '../services/contexts'
import { useOutboxState, useRecord, useRecords } from './records'
import { useRecordWrites } from './recordWrites'
import { useIsOwner, useMe } from './session'

const getChangeTime = (project) => Date.parse(project.updatedAt ?? project.createdAt)

/** @type {import('./records').Resource} */
export const projectResource = {
  name: 'projects',
  getTitle: (project) => project.name,
  defaults: { status: 'active', waitingCount: 0, pinLat: null, pinLng: null, readOnlyReason: null },
  compare: (first, second) => getChangeTime(second) - getChangeTime(first),
}

/** Returns every project of the studio, most recently changed first. */
export const useProjects = () => useRecords(projectResource)

export const useProject = (id) => useRecord(projectResource, undefined, id)

export const useProjectWrites = () => useRecordWrites(projectResource)

/** Returns whether the active projects have reached the plan's `projectLimit`. Unsent projects count. */
export function useIsAtProjectLimit() {
  const { projectLimit } = useMe().plan
  const { data: projects = [] } = useProjects()
  return projectLimit !== null && projects.filter(({ status }) => status === 'active').length >= projectLimit
}

export const useCanSetPin = (project) => useIsOwner() && !project.readOnlyReason

export const useUnsentCount = (projectId) =>
  useOutboxState(
    ({ operations }) => operations.filter((operation) => operation.projectId === projectId).length,
  )

/** Returns `project` with the `sync` state of all its records, and with the date of a later unsent visit. */
export function useProjectWithUnsentWork(project) {
  const operations = useOutboxState((state) =>
    state.operations.filter(({ projectId }) => projectId === project.id),
  )
  if (operations.length === 0) return project
  const visitDates = operations
    .filter(({ resource, type }) => resource === 'visits' && type === 'create')
    .map(({ body }) => body.date)
  return {
    ...project,
    lastVisitDate: [project.lastVisitDate, ...visitDates].filter(Boolean).sort().at(-1),
    sync: { ...project.sync, failedOperation: operations.find(({ failure }) => failure) },
  }
}

/** Returns `deleteProject(project, typedName)`. It needs a connection, because the server checks the name. */
export function useDeleteProject() {
  const { api, queryClient, recordCache } = useMemberServices()
  return async ({ id }, typedName) => {
    await api.delete(`/projects/${id}`, { params: { query: { name: typedName } } })
    await recordCache.removeRecord('projects', id, id)
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1] === id })
    recordCache.invalidateChange({ resource: 'projects', projectId: id })
  }
}
