import { useNavigation } from '@react-navigation/native'
import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'
import AppText from '../../components/common/AppText'
import Button from '../../components/common/Button'
import Card from '../../components/common/Card'
import { useEditItem } from '../../components/lists/useEditItem'
import PhotoGallery from '../../components/photos/PhotoGallery'
import DetailLayout from '../../components/records/DetailLayout'
import RecordLoader from '../../components/records/RecordLoader'
import { useDeleteItem } from '../../components/records/useDeleteItem'
import PhotoPaneLayout from '../../components/visits/PhotoPaneLayout'
import VisitFacts from '../../components/visits/VisitFacts'
import VisitVoiceNotes from '../../components/voiceNotes/VisitVoiceNotes'
import { useFormat } from '../../hooks/useFormat'
import { useIsTablet } from '../../hooks/useIsTablet'
import { useDetailPane } from '../../navigation/detailPane'
import { ROUTES } from '../../navigation/routeNames'
import { useIsVisitEditor, useVisit, visitResource } from '../../queries/visits'

function VisitDetail({ visit, project, onRefresh }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useFormat()
  const canEdit = useIsVisitEditor(visit) && !project.readOnlyReason
  const editItem = useEditItem(ROUTES.visitForm, visit)
  const deleteItem = useDeleteItem(visitResource, visit, t('visits.deleteQuestion'))
  const { isInPane } = useDetailPane()
  const hasPhotoPane = useIsTablet() && !isInPane && visit.photos.length > 0

  const details = (
    <DetailLayout
      title={formatDate(visit.date, { weekday: 'long' })}
      record={visit}
      project={project}
      menuItems={canEdit ? [editItem, deleteItem] : []}
      onRefresh={onRefresh}
      footer={
        <Button
          label={t('common.sharePdf')}
          icon={FileText}
          onPress={() =>
            navigation.navigate(ROUTES.report, { type: 'visit', projectId: project.id, id: visit.id })
          }
        />
      }
    >
      {!hasPhotoPane && <PhotoGallery photos={visit.photos} isCompact={isInPane} />}
      {Boolean(visit.note) && (
        <Card>
          <AppText variant="label" color="textMuted">
            {t('visits.note')}
          </AppText>
          <AppText selectable>{visit.note}</AppText>
        </Card>
      )}
      <VisitVoiceNotes visit={visit} canEdit={canEdit} />
      <VisitFacts visit={visit} project={project} />
    </DetailLayout>
  )
  return hasPhotoPane ? <PhotoPaneLayout photos={visit.photos}>{details}</PhotoPaneLayout> : details
}

export default function VisitScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  const query = useVisit(projectId, id)
  return (
    <RecordLoader title={t('visits.title')} projectId={projectId} query={query}>
      {(visit, project) => <VisitDetail visit={visit} project={project} onRefresh={query.refetch} />}
    </RecordLoader>
  )
}
