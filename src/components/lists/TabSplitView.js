import { useIsTablet } from '../../hooks/useIsTablet'
import EmptyState from '../common/EmptyState'
import SplitView from '../common/SplitView'

/**
 * A tab's SplitView, whose pane opens with `initialRecord` at `routeName`. `records` is undefined while they load.
 * `placeholder` is the `{ icon, title, message }` of a closed pane.
 */
export default function TabSplitView({
  records,
  initialRecord = records?.[0],
  routeName,
  placeholder,
  ...props
}) {
  const isTablet = useIsTablet()
  const initialSelection = initialRecord && {
    name: routeName,
    params: { projectId: initialRecord.projectId, id: initialRecord.id },
  }

  return (
    <SplitView
      // SplitView reads `initialSelection` when it mounts, so a tablet remounts it once the records have loaded.
      key={isTablet && records ? 'loaded' : 'initial'}
      initialSelection={initialSelection}
      isEmpty={records?.length === 0}
      placeholder={<EmptyState tone="textMuted" {...placeholder} />}
      {...props}
    />
  )
}
