import { createTaskQueue } from '../utils/async'
import { deleteLocalFile, getDownloadName } from './localFiles'

const RETRY_DELAY_MS = 60_000

export const getDownloadStateKey = (revision) => ['stored-pages', revision.id]

/** Returns the `localName` of a page's `preview` or `zoom` image. */
export const getPageFileName = (revision, pageIndex, variant) =>
  getDownloadName(revision.id, `page-${pageIndex}-${variant}.webp`)

const listPageFiles = (revision) =>
  revision.pages.flatMap((page, pageIndex) => [
    { url: page.previewUrl, localName: getPageFileName(revision, pageIndex, 'preview') },
    { url: page.zoomUrl, localName: getPageFileName(revision, pageIndex, 'zoom') },
  ])

/** Files are downloaded in order, so the last one stands for all. */
export const hasStoredPages = (files, revision) =>
  files.hasFile(getPageFileName(revision, revision.pages.length - 1, 'zoom'))

const isRevisionList = ({ queryKey }) => queryKey[0] === 'revisions' && queryKey[2] === 'list'

/**
 * Downloads the pages of each cached revision that is on site, and deletes those of a replaced one.
 * Returns the function that stops it.
 */
export function startDrawingDownloads({ api, queryClient, connection, files }) {
  const queryCache = queryClient.getQueryCache()
  const runInOrder = createTaskQueue()
  const failureTimeById = new Map()
  let isStopped = false

  const deletePages = (revision) => deleteLocalFile(files, getPageFileName(revision, 0, 'zoom'))

  async function downloadPages(revision) {
    for (const { url, localName } of listPageFiles(revision)) {
      if (!(await files.hasFile(localName))) await api.download(url, { localName })
      // A sign-out has cleared the downloads area while this file was in transfer.
      if (isStopped) return deletePages(revision)
    }
    failureTimeById.delete(revision.id)
    await queryClient.invalidateQueries({ queryKey: getDownloadStateKey(revision) })
  }

  async function updatePages(revision) {
    const isStored = await hasStoredPages(files, revision)
    if (!revision.isOnSite) return isStored && deletePages(revision)
    // Without this delay, every refetch of the list would repeat a failed download.
    const isBackingOff = Date.now() - (failureTimeById.get(revision.id) ?? 0) < RETRY_DELAY_MS
    if (isStored || isStopped || isBackingOff || !connection.store.getState().isOnline) return
    await downloadPages(revision).catch(() => failureTimeById.set(revision.id, Date.now()))
  }

  const updateList = (query) =>
    runInOrder(async () => {
      const revisions = query.state.data?.pages.flatMap((page) => page.results) ?? []
      for (const revision of revisions.filter(({ releasedAt }) => releasedAt)) await updatePages(revision)
    })
  const updateAllLists = () => queryCache.findAll({ predicate: isRevisionList }).forEach(updateList)

  function retryFailures() {
    if (failureTimeById.size > 0) updateAllLists()
  }

  updateAllLists()
  const retryTimer = setInterval(retryFailures, RETRY_DELAY_MS)
  const unsubscribeFromReconnect = connection.subscribeToReconnect(updateAllLists)
  const unsubscribeFromCache = queryCache.subscribe(({ action, query }) => {
    if (action?.type === 'success' && isRevisionList(query)) updateList(query)
  })

  return () => {
    isStopped = true
    clearInterval(retryTimer)
    unsubscribeFromReconnect()
    unsubscribeFromCache()
  }
}
