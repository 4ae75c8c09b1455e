import { useEffect, useEffectEvent } from 'react'
import { useIsTablet } from '../../hooks/useIsTablet'
import { useDetailPane } from '../../navigation/detailPane'
import { useLastCreatedId } from '../../queries/recordWrites'
import EmptyState from '../common/EmptyState'
import SplitView from '../common/SplitView'

const getRouteParams = ({ projectId, id }) => ({ projectId, id })

/** Opens a record that the user has just added, so that the pane's actions are not those of another. */
function NewRecordOpener({ records, routeName }) {
  const { openDetail } = useDetailPane()
  const createdId = useLastCreatedId()
  const record = records.find(({ id }) => id === createdId)
  const recordId = record?.id
  const openRecord = useEffectEvent(() => openDetail(routeName, getRouteParams(record)))

  useEffect(() => {
    if (recordId) openRecord()
  }, [recordId])
  return null
}

/** Opens the first listed record when a change of `filter.status` hides the record that the pane shows. */
function FilteredRecordOpener({ filter, routeName }) {
  const { selectedId, openDetail } = useDetailPane()
  const replaceHiddenRecord = useEffectEvent(() => {
    const [firstRecord] = filter.records
    const isHidden = selectedId && !filter.records.some(({ id }) => id === selectedId)
    if (isHidden && firstRecord) openDetail(routeName, getRouteParams(firstRecord))
  })

  useEffect(() => {
    replaceHiddenRecord()
  }, [filter.status])
  return null
}

/**
 * A tab's SplitView, whose pane opens with `initialRecord` at `routeName`. `records` is undefined while they load.
 * `placeholder` is the `{ icon, title, message }` of a closed pane, and `filter` the list's `useStatusFilter`.
 */
export default function TabSplitView({
  records,
  initialRecord = records?.[0],
  routeName,
  placeholder,
  filter,
  children,
  ...props
}) {
  const isTablet = useIsTablet()
  const initialSelection = initialRecord && { name: routeName, params: getRouteParams(initialRecord) }

  return (
    <SplitView
      // SplitView reads `initialSelection` when it mounts, so a tablet remounts it once the records have loaded.
      key={isTablet && records ? 'loaded' : 'initial'}
      initialSelection={initialSelection}
      isEmpty={!records?.length}
      placeholder={<EmptyState tone="textMuted" {...placeholder} />}
      {...props}
    >
      {children}
      {isTablet && records && <NewRecordOpener records={records} routeName={routeName} />}
      {isTablet && filter && <FilteredRecordOpener filter={filter} routeName={routeName} />}
    </SplitView>
  )
}
