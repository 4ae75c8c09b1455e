import { createTaskQueue } from '../../utils/async'
import { PROJECT_LIST_KEY, mapPages } from './recordCache'

/**
 * Returns `refetchProjects(projectIds)`, which updates those rows of the cached project list.
 * It refetches the whole list, which can be hundreds of times larger, only if the rows would not suffice.
 */
export function createProjectRefetch({ api, queryClient }) {
  const runInOrder = createTaskQueue()
  const pendingIds = new Set()
  const getListState = () => queryClient.getQueryState(PROJECT_LIST_KEY)

  function invalidateList() {
    queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY })
  }

  async function refetchPendingProjects() {
    const projectIds = [...pendingIds]
    pendingIds.clear()
    if (projectIds.length === 0) return
    const listState = getListState()
    const isListCurrent = listState?.data && !listState.isInvalidated && listState.fetchStatus === 'idle'
    if (!isListCurrent) return invalidateList()

    const projects = await Promise.all(projectIds.map((id) => api.get(`/projects/${id}`))).catch(() => null)
    // A list that has changed since the request may be newer than the response.
    if (!projects || getListState() !== listState) return invalidateList()
    const replaceProject = (project) => projects.find(({ id }) => id === project.id) ?? project
    const list = mapPages(listState.data, (results) => results.map(replaceProject))
    queryClient.setQueryData(PROJECT_LIST_KEY, list, { updatedAt: listState.dataUpdatedAt })
  }

  return function refetchProjects(projectIds) {
    projectIds.forEach((id) => pendingIds.add(id))
    return runInOrder(refetchPendingProjects)
  }
}
