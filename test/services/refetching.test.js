import { QueryObserver } from '@tanstack/react-query'
import { createProjectRefetch } from '../../src/services/cache/projectRefetch'
import { PROJECT_LIST_KEY, createRecordCache, getListKey } from '../../src/services/cache/recordCache'
import { createStartupRefetch } from '../../src/services/cache/startupRefetch'
import { createQueryClient } from '../../src/services/memberServices'

const PROJECTS = [
  { id: 'a', waitingCount: 0 },
  { id: 'b', waitingCount: 0 },
]

let queryClient

const cacheList = (queryKey, results = []) =>
  queryClient.setQueryData(queryKey, { pages: [{ results, next: null }], pageParams: [null] })
const getCachedProjects = () => queryClient.getQueryData(PROJECT_LIST_KEY).pages[0].results
const isInvalidated = (queryKey) => queryClient.getQueryState(queryKey).isInvalidated

beforeEach(() => {
  jest.useFakeTimers()
  queryClient = createQueryClient()
  cacheList(PROJECT_LIST_KEY, PROJECTS)
})

afterEach(() => jest.useRealTimers())

describe('a change', () => {
  function reportChange(resource, refetchProjects = jest.fn()) {
    createRecordCache(queryClient, refetchProjects).invalidateChange({ resource, projectId: 'a' })
    jest.runOnlyPendingTimers()
  }

  it.each([
    ['snags', 'snags', true],
    ['snags', 'visits', false],
    ['payments', 'fees', true],
    ['specs', 'decisions', true],
    ['projects', 'visits', true],
    ['projects', 'projects', true],
    ['snags', 'projects', false],
  ])('to %s invalidates the list of %s: %s', (changedResource, listedResource, expected) => {
    cacheList(getListKey(listedResource, 'a'))

    reportChange(changedResource)

    expect(isInvalidated(getListKey(listedResource, 'a'))).toBe(expected)
  })

  it("to a record refetches its project's row", () => {
    const refetchProjects = jest.fn()

    reportChange('snags', refetchProjects)

    expect(refetchProjects).toHaveBeenCalledWith(['a'])
  })
})

describe("refetching a project's row", () => {
  const changedProject = { id: 'a', waitingCount: 1 }
  const refetchProject = (get) => createProjectRefetch({ api: { get }, queryClient })(['a'])

  it('replaces that row only', async () => {
    await refetchProject(async () => changedProject)

    expect(getCachedProjects()).toEqual([changedProject, PROJECTS[1]])
  })

  it('invalidates the list if the request fails', async () => {
    await refetchProject(() => Promise.reject(new Error('The request failed.')))

    expect(isInvalidated(PROJECT_LIST_KEY)).toBe(true)
  })

  it('leaves a stale list stale', async () => {
    queryClient.invalidateQueries()

    await refetchProject(async () => changedProject)

    expect(isInvalidated(PROJECT_LIST_KEY)).toBe(true)
  })

  it('does not overwrite a list that changed during the request', async () => {
    const newerProjects = [{ id: 'a', waitingCount: 2 }]

    await refetchProject(async () => {
      cacheList(PROJECT_LIST_KEY, newerProjects)
      return changedProject
    })

    expect(getCachedProjects()).toEqual(newerProjects)
  })
})

describe('a restored query', () => {
  function mountRestoredQuery() {
    const queryFn = jest.fn(async () => 'current')
    queryClient.setQueryData(['overview'], 'restored', { updatedAt: 1 })
    createStartupRefetch(queryClient).start()
    new QueryObserver(queryClient, { queryKey: ['overview'], queryFn }).subscribe(() => {})
    return queryFn
  }

  it('is not refetched before the WebSocket is ready', () => {
    expect(mountRestoredQuery()).not.toHaveBeenCalled()
  })

  it('is refetched after two seconds without a WebSocket', () => {
    const queryFn = mountRestoredQuery()

    jest.advanceTimersByTime(2000)

    expect(queryFn).toHaveBeenCalledTimes(1)
  })
})
