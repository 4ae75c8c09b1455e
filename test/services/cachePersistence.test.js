import { Buffer } from 'node:buffer'
import { createCachePersistence } from '../../src/services/cache/persistence'
import { getListKey } from '../../src/services/cache/recordCache'
import { createQueryClient } from '../../src/services/memberServices'
import { createFakeStorage } from '../fakes/storage'

const PROJECTS_KEY = getListKey('projects')
const WEEK_MS = 7 * 24 * 60 * 60 * 1000

let storage

beforeEach(() => {
  storage = createFakeStorage()
})

afterEach(() => jest.restoreAllMocks())

async function saveCache(fillCache) {
  const queryClient = createQueryClient()
  const persistence = createCachePersistence({ queryClient, storage, owner: 'member:owner' })
  const stop = persistence.start()
  await fillCache(queryClient)
  await persistence.save()
  stop()
}

async function restoreCache(owner = 'member:owner') {
  const queryClient = createQueryClient()
  await createCachePersistence({ queryClient, storage, owner }).restore()
  return queryClient
}

function fillOversizedCache(queryClient) {
  queryClient.setQueryData(PROJECTS_KEY, ['Baner Residence'], { updatedAt: 1 })
  for (let index = 0; index < 60; index += 1) {
    queryClient.setQueryData(getListKey('snags', index), 'खामी🧱'.repeat(10_000), { updatedAt: 2 + index })
  }
}

it('restores the projects after a week offline', async () => {
  await saveCache((queryClient) => queryClient.setQueryData(PROJECTS_KEY, ['Baner Residence']))
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + WEEK_MS)

  expect((await restoreCache()).getQueryData(PROJECTS_KEY)).toEqual(['Baner Residence'])
})

it('keeps a query whose last refetch failed', async () => {
  await saveCache(async (queryClient) => {
    queryClient.setQueryData(PROJECTS_KEY, ['Baner Residence'])
    await queryClient.prefetchQuery({
      queryKey: PROJECTS_KEY,
      staleTime: 0,
      queryFn: () => Promise.reject(new Error()),
    })
  })

  expect((await restoreCache()).getQueryState(PROJECTS_KEY)).toMatchObject({
    status: 'success',
    data: ['Baner Residence'],
  })
})

it('restores nothing for another role', async () => {
  await saveCache((queryClient) => queryClient.setQueryData(PROJECTS_KEY, ['Baner Residence']))

  expect((await restoreCache('member:teammate')).getQueryData(PROJECTS_KEY)).toBeUndefined()
})

it('stays under 3 MB, in well-formed rows under 1 MB', async () => {
  await saveCache(fillOversizedCache)

  const rows = [...storage.rows.values()]
  expect(Buffer.byteLength(rows.join(''))).toBeLessThan(3_000_000)
  expect(rows.filter((row) => Buffer.byteLength(row) >= 1_000_000 || !row.isWellFormed())).toEqual([])
})

it('drops the oldest lists first, and never the project list', async () => {
  await saveCache(fillOversizedCache)

  const queryClient = await restoreCache()
  const keys = [PROJECTS_KEY, getListKey('snags', 59), getListKey('snags', 0)]
  expect(keys.map((key) => queryClient.getQueryData(key) !== undefined)).toEqual([true, true, false])
})
