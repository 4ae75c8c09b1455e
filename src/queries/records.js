import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { getListKey, getRecordKey, getScope } from '../services/cache/recordCache'
import { useMemberServices } from '../services/contexts'
import { applyOperations } from '../services/outbox/applyOperations'
import { CURSOR_PAGING, buildListQuery, flattenPages } from './paging'

/**
 * A collection that the app caches and edits offline. Each is described once, in its query module.
 *
 * @typedef {object} Resource
 * @property {string} name The collection's name in routes, such as `extra-work`.
 * @property {(record: object) => string} [getTitle] Names a record on the Sync screen.
 * @property {object} [defaults] What a new record shows for the fields that the server computes.
 * @property {string} [photoParentType] The `parentType` of its photos.
 * @property {(first: object, second: object) => number} [compare] The order of its lists.
 * @property {string[]} [unlockedFields] The fields that can still change once a record is approved.
 * @property {Function} [planUpdate] Replaces the outbox's `planUpdate`.
 * @property {boolean} [isPaged] Fetched page by page instead of whole.
 */

const NO_RECORDS = []

/** @param {Resource} resource */
export function getListOptions(api, resource, projectId) {
  const path = `/${resource.name}`
  const query = resource.name === 'projects' ? {} : { projectId }
  const fetchPage = (cursor) =>
    api.get(path, { params: { query: { ...query, cursor: cursor ?? undefined } } })
  const fetchAll = async () => ({ results: await api.getAll(path, query), next: null })
  return {
    queryKey: getListKey(resource.name, projectId),
    queryFn: ({ pageParam }) => (resource.isPaged ? fetchPage(pageParam) : fetchAll()),
    ...CURSOR_PAGING,
  }
}

export const useOutboxState = (selectValue) =>
  useStore(useMemberServices().outbox.store, useShallow(selectValue))

function useOperations(resource, projectId) {
  const isInList = (operation) =>
    operation.resource === resource.name &&
    getScope(resource.name, operation.projectId) === getScope(resource.name, projectId)
  return useOutboxState((state) => state.operations.filter(isInList))
}

/** Returns whether the server has yet to learn of the record `id`, so that asking it would give a 404. */
export const useIsUnsent = (id) =>
  useOutboxState((state) =>
    state.operations.some(({ type, recordId }) => type === 'create' && recordId === id),
  )

/**
 * Returns a project's records with unsent work applied. `data` is undefined until there is something to show.
 * @param {Resource} resource
 */
export function useRecords(resource, projectId) {
  const { api } = useMemberServices()
  const operations = useOperations(resource, projectId)
  const isProjectUnsent = useIsUnsent(projectId)
  const query = useInfiniteQuery({ ...getListOptions(api, resource, projectId), enabled: !isProjectUnsent })

  const data = useMemo(() => {
    const serverRecords = query.data && flattenPages(query.data)
    const records = applyOperations(serverRecords ?? NO_RECORDS, operations)
    if (!serverRecords && records.length === 0 && !isProjectUnsent) return undefined
    return resource.compare ? records.sort(resource.compare) : records
  }, [query.data, operations, isProjectUnsent, resource])

  return buildListQuery(query, data)
}

/**
 * Returns one record, from its cached list where that has it. `data` is null once the record is deleted.
 * @param {Resource} resource
 */
export function useRecord(resource, projectId, id) {
  const { api } = useMemberServices()
  const list = useRecords(resource, projectId)
  const operations = useOperations(resource, projectId)
  const listedRecord = list.data?.find((record) => record.id === id)
  const isBeingDeleted = operations.some(
    (each) => each.recordId === id && each.type === 'delete' && !each.failure,
  )

  const query = useQuery({
    queryKey: getRecordKey(resource.name, projectId, id),
    queryFn: () =>
      api
        .get(`/${resource.name}/${id}`)
        .catch((error) => (error.status === 404 ? null : Promise.reject(error))),
    enabled: !listedRecord && !isBeingDeleted,
  })
  const fetchedRecord = useMemo(
    () => query.data && applyOperations([query.data], operations).find((record) => record.id === id),
    [query.data, operations, id],
  )

  const { error, isFetching, refetch } = listedRecord ? list : query
  return { data: isBeingDeleted ? null : (listedRecord ?? fetchedRecord), error, isFetching, refetch }
}
