// A query key is `[resource, projectId, ...details]`. A query that reads from every project has
// ALL_PROJECTS in place of the id, and one that reads from none has neither.
export const ALL_PROJECTS = null

// One write announces several changes. Waiting for them avoids a second refetch, which would cancel the first.
const BURST_WINDOW_MS = 30
const INVALIDATION_INTERVAL_MS = 300
const EMPTY_LIST = { pages: [{ results: [], next: null }], pageParams: [null] }

const STUDIO_WIDE_RESOURCES = ['projects', 'events']

export const getScope = (resource, projectId) =>
  STUDIO_WIDE_RESOURCES.includes(resource) ? ALL_PROJECTS : projectId
export const getListKey = (resource, projectId) => [resource, getScope(resource, projectId), 'list']
export const getRecordKey = (resource, projectId, id) => [
  resource,
  getScope(resource, projectId),
  'record',
  id,
]

export const PROJECT_LIST_KEY = getListKey('projects')

// A change to one of these resources alters only those that share a group with it.
const RESOURCE_GROUPS = [
  ['visits', 'voice-notes'],
  ['snags'],
  ['queries'],
  ['fees', 'payments'],
  ['stages', 'todos', 'decisions'],
  ['specs', 'decisions'],
  ['extra-work', 'decisions'],
  ['drawings', 'revisions', 'pin-comments', 'register-entries', 'decisions'],
]

/** A resource in no group, such as `projects`, is related to all. */
function areRelated(firstResource, secondResource) {
  const [firstGroups, secondGroups] = [firstResource, secondResource].map((resource) =>
    RESOURCE_GROUPS.filter((group) => group.includes(resource)),
  )
  if (firstGroups.length === 0 || secondGroups.length === 0) return true
  return firstGroups.some((group) => secondGroups.includes(group))
}

/** A change to a project's records alters only that project's row in the project list. */
const isRecordChange = ({ resource, projectId }) => Boolean(projectId) && resource !== 'projects'

function isAffected({ queryKey: [keyResource, keyProjectId, keyKind] }, change) {
  const { resource, projectId } = change
  if (resource === 'studio') return true
  if (!projectId) return keyResource === resource
  if (keyResource === 'projects' && keyKind === 'list') return !isRecordChange(change)
  return keyProjectId === ALL_PROJECTS || (keyProjectId === projectId && areRelated(keyResource, resource))
}

export const mapPages = (list, mapResults) => ({
  ...list,
  pages: list.pages.map((page, pageIndex) => ({ ...page, results: mapResults(page.results, pageIndex) })),
})

/** Writes the server's answers into the cached lists, and invalidates what a change makes stale. */
export function createRecordCache(queryClient, refetchProjects) {
  let pendingChanges = []
  let invalidationTimer = null

  /** Replaces the cached record by `update(record)`, or removes it if that is null. */
  async function updateRecord({ resource, projectId, recordId }, update) {
    const listKey = getListKey(resource, projectId)
    const recordKey = getRecordKey(resource, projectId, recordId)
    // A fetch that began before the write would bring the old record back.
    await Promise.all([listKey, recordKey].map((queryKey) => queryClient.cancelQueries({ queryKey })))
    const isTarget = (record) => record.id === recordId
    const updateResults = (results) => results.map((record) => (isTarget(record) ? update(record) : record))
    queryClient.setQueryData(
      listKey,
      (list) => list && mapPages(list, (results) => updateResults(results).filter(Boolean)),
    )
    queryClient.setQueryData(recordKey, (record) => record && update(record))
  }

  async function writeRecord(resource, record) {
    const { id: recordId, projectId } = record
    await updateRecord({ resource, projectId, recordId }, () => record)
    const listKey = getListKey(resource, projectId)
    const list = queryClient.getQueryData(listKey) ?? EMPTY_LIST
    if (list.pages.some((page) => page.results.some(({ id }) => id === recordId))) return
    const lastPageIndex = list.pages.length - 1
    queryClient.setQueryData(
      listKey,
      mapPages(list, (results, pageIndex) => (pageIndex === lastPageIndex ? [...results, record] : results)),
    )
  }

  const removeRecord = (resource, projectId, recordId) =>
    updateRecord({ resource, projectId, recordId }, () => null)

  /** A voice note is cached inside its visit, which is the parent of its operations. */
  const applyVoiceNoteResponse = ({ projectId, parentIds: [visitId] }, voiceNote) =>
    updateRecord({ resource: 'visits', projectId, recordId: visitId }, (visit) => {
      const voiceNoteById = new Map([...visit.voiceNotes, voiceNote].map((each) => [each.id, each]))
      return { ...visit, voiceNotes: [...voiceNoteById.values()].filter(({ isDeleted }) => !isDeleted) }
    })

  function applyResponse(operation, response) {
    const { type, resource, projectId, recordId, photo } = operation
    if (type === 'addPhoto' || type === 'removePhoto') {
      const addedPhotos = response.isDeleted ? [] : [response]
      return updateRecord(operation, (record) => ({
        ...record,
        photos: [...record.photos.filter(({ id }) => id !== photo.id), ...addedPhotos],
      }))
    }
    if (resource === 'voice-notes') return applyVoiceNoteResponse(operation, response)
    return response.isDeleted ? removeRecord(resource, projectId, recordId) : writeRecord(resource, response)
  }

  function flushChanges() {
    const changes = pendingChanges
    pendingChanges = []
    invalidationTimer = changes.length > 0 ? setTimeout(flushChanges, INVALIDATION_INTERVAL_MS) : null
    queryClient.invalidateQueries({
      predicate: (query) => changes.some((change) => isAffected(query, change)),
    })
    refetchProjects(changes.filter(isRecordChange).map(({ projectId }) => projectId))
  }

  /** Refetches what `{ resource, projectId }` affects. A burst of changes shares its refetches. */
  function invalidateChange(change) {
    pendingChanges.push(change)
    invalidationTimer ??= setTimeout(flushChanges, BURST_WINDOW_MS)
  }

  const stop = () => clearTimeout(invalidationTimer)

  return { writeRecord, removeRecord, applyResponse, invalidateChange, stop }
}
