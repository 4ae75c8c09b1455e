import { useRecord } from '../../queries/records'
import RecordLoader from '../records/RecordLoader'

function EditedRecordLoader({ resource, id, ...props }) {
  return <RecordLoader query={useRecord(resource, props.projectId, id)} {...props} />
}

/** Renders `children(record, project)` for a form's `route`. `record` is undefined if the form creates one. */
export default function FormLoader({ resource, route, ...props }) {
  const { projectId, id } = route.params
  if (!id) return <RecordLoader projectId={projectId} {...props} />
  return <EditedRecordLoader resource={resource} projectId={projectId} id={id} {...props} />
}
