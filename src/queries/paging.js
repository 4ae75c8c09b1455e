import { getCursor } from '../services/api/client'

/** The options of `useInfiniteQuery` for a route that returns `{ results, next }`. */
export const CURSOR_PAGING = { initialPageParam: null, getNextPageParam: (page) => getCursor(page.next) }

export const flattenPages = ({ pages }) => pages.flatMap((page) => page.results)

/** Returns what RecordList reads of an infinite `query`, with `data` as its records. */
export function buildListQuery({ error, isFetching, hasNextPage, refetch, fetchNextPage }, data) {
  const loadMore = () => hasNextPage && !isFetching && fetchNextPage()
  return { data, error, isFetching, hasNextPage, refetch, loadMore }
}
