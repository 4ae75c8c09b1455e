import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/common/EmptyState'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import RecordLoader from '../../components/records/RecordLoader'
import ProjectReport from '../../components/reports/ProjectReport'
import Report from '../../components/reports/Report'
import SnagListReport from '../../components/reports/SnagListReport'
import { useIsUnsent } from '../../queries/records'
import { useCompleteSnags } from '../../queries/reports'
import { useIsOwner } from '../../queries/session'
import { useVisit } from '../../queries/visits'
import { REPORT_TYPES } from '../../reports'

const OWNER_ONLY_TYPES = ['feeStatement', 'receipt']

function VisitLoader({ title, projectId, id }) {
  return (
    <RecordLoader title={title} projectId={projectId} query={useVisit(projectId, id)}>
      {(visit, project) => <Report type="visit" project={project} input={{ visit }} includesUnsent />}
    </RecordLoader>
  )
}

function SnagListLoader({ title, projectId }) {
  return (
    <RecordLoader title={title} projectId={projectId} query={useCompleteSnags(projectId)}>
      {(snags, project) => <SnagListReport project={project} snags={snags} />}
    </RecordLoader>
  )
}

function Unavailable({ icon = Lock, message }) {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenHeader title={t('common.sharePdf')} />
      <EmptyState icon={icon} tone="textMuted" title={t('reports.screen.unavailable')} message={message} />
    </Screen>
  )
}

export default function ReportScreen({ route }) {
  const { t } = useTranslation()
  const isOwner = useIsOwner()
  const { type, projectId, id } = route.params ?? {}
  const isProjectUnsent = useIsUnsent(projectId)
  const isRecordUnsent = useIsUnsent(id)
  if (!REPORT_TYPES.includes(type)) return <Unavailable message={t('reports.screen.unknownType')} />
  if (OWNER_ONLY_TYPES.includes(type) && !isOwner) return <Unavailable message={t('errors.owner_only')} />

  // A link can change the params of a mounted screen, which must then start another document.
  const key = [type, projectId, id].join()
  const loaderProps = { title: t(`reports.titles.${type}`), projectId }
  if (type === 'visit') return <VisitLoader key={key} {...loaderProps} id={id} />
  if (type === 'snagList') return <SnagListLoader key={key} {...loaderProps} />
  if (isProjectUnsent || isRecordUnsent) {
    return <Unavailable icon={CloudUpload} message={t('reports.screen.notUploaded')} />
  }
  return (
    <RecordLoader key={key} {...loaderProps}>
      {(_, project) =>
        type === 'project' ? (
          <ProjectReport project={project} />
        ) : (
          <Report type={type} project={project} input={{ id }} />
        )
      }
    </RecordLoader>
  )
}
