import { useEffect } from 'react'
import { useMemberServices } from '../services/contexts'
import { getExtraWorkSummaryOptions } from './extraWork'
import { getFeeSummaryOptions } from './fees'
import { useProjects } from './projects'
import { getListOptions } from './records'
import { useIsOnline, useIsOwner } from './session'

const PREFETCHED_PROJECT_COUNT = 5
const PREFETCH_DELAY_MS = 1500

const MEMBER_RESOURCES = [
  { name: 'visits', isPaged: true },
  ...['stages', 'todos', 'drawings', 'revisions', 'pin-comments', 'register-entries'].map((name) => ({
    name,
  })),
  ...['specs', 'snags', 'queries', 'extra-work', 'decisions'].map((name) => ({ name })),
]
const OWNER_RESOURCES = [...MEMBER_RESOURCES, { name: 'fees' }, { name: 'payments' }]

/** Fetches, one at a time, each list that was not fetched for the project's current `updatedAt`. */
async function prefetchProjects({ api, queryClient }, projects, isOwner, signal) {
  const resources = isOwner ? OWNER_RESOURCES : MEMBER_RESOURCES
  for (const project of projects) {
    const versionKey = ['prefetched-version', project.id]
    const isCurrent = queryClient.getQueryData(versionKey) === project.updatedAt
    for (const resource of resources) {
      const options = getListOptions(api, resource, project.id)
      if (signal.aborted) return
      if (isCurrent && queryClient.getQueryData(options.queryKey)) continue
      await queryClient.prefetchInfiniteQuery(options)
      if (queryClient.getQueryState(options.queryKey)?.status !== 'success') return
    }
    if (!isCurrent) await queryClient.prefetchQuery(getExtraWorkSummaryOptions(api, project.id))
    if (isOwner && !isCurrent) await queryClient.prefetchQuery(getFeeSummaryOptions(api, project.id))
    queryClient.setQueryData(versionKey, project.updatedAt)
  }
}

/** Keeps the most recently changed active projects in the cache, so that they open on a site without signal. */
export function useProjectPrefetch() {
  const services = useMemberServices()
  const { data: projects } = useProjects()
  const isOwner = useIsOwner()
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!projects || !isOnline) return
    const controller = new AbortController()
    const recentProjects = projects
      .filter((project) => project.status === 'active' && !project.sync?.isNew)
      .slice(0, PREFETCHED_PROJECT_COUNT)
    const timer = setTimeout(
      prefetchProjects,
      PREFETCH_DELAY_MS,
      services,
      recentProjects,
      isOwner,
      controller.signal,
    )
    return () => {
      clearTimeout(timer)
      controller.abort()
    }
  }, [services, projects, isOwner, isOnline])
}
