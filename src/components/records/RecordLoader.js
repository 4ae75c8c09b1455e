import { useProject } from '../../queries/projects'
import QueryFallback from '../common/QueryFallback'
import Screen from '../common/Screen'
import ScreenHeader from '../common/ScreenHeader'
import ScrollContent from '../common/ScrollContent'
import SyncBanner from '../sync/SyncBanner'

/** Renders `children(record, project)` once `query` and the project have data, and their state until then. */
export default function RecordLoader({ title, projectId, query, children }) {
  const projectQuery = useProject(projectId)
  const waitingQuery = [projectQuery, query].find((each) => each && !each.data)
  if (!waitingQuery) return children(query?.data, projectQuery.data)

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        {waitingQuery.data === null && <SyncBanner />}
        <QueryFallback query={waitingQuery} />
      </ScrollContent>
    </Screen>
  )
}
