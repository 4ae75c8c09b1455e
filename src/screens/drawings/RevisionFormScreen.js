import { useNavigation } from '@react-navigation/native'
import FileX from 'lucide-react-native/icons/file-x'
import Layers from 'lucide-react-native/icons/layers'
import { useTranslation } from 'react-i18next'
import ApprovalEditNotice from '../../components/approvals/ApprovalEditNotice'
import Notice from '../../components/common/Notice'
import { getRevisionTitle, isRendered } from '../../components/drawings/describeRevision'
import DrawingFileField from '../../components/drawings/DrawingFileField'
import DrawingLoader from '../../components/drawings/DrawingLoader'
import RevisionLoader from '../../components/drawings/RevisionLoader'
import RevisionNoteField from '../../components/drawings/RevisionNoteField'
import DraftHeader from '../../components/forms/DraftHeader'
import FormScreen from '../../components/forms/FormScreen'
import SubmitButton from '../../components/forms/SubmitButton'
import { useItemForm } from '../../components/lists/useItemForm'
import { useDraftForm } from '../../hooks/useDraftForm'
import { drawingResource } from '../../queries/drawings'
import { isRefusedUpload, revisionResource, useRevisionWrites } from '../../queries/revisions'

function UploadForm({ drawing, revisions, project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { uploadRevision, deleteRecord } = useRevisionWrites()
  const refusedRevision = revisions.find(isRefusedUpload)
  const form = useDraftForm(`revisions:${drawing.id}:new`, { files: [], note: refusedRevision?.note ?? '' })
  const replacedRevision = revisions.find(isRendered)

  async function saveRevision({ files: [file], note }) {
    await uploadRevision({ projectId: project.id, drawingId: drawing.id, file, note })
    form.clearDraft()
    if (refusedRevision) await deleteRecord(refusedRevision)
    navigation.goBack()
  }

  return (
    <FormScreen
      header={
        <DraftHeader
          title={t('drawings.newRevision')}
          subtitle={drawingResource.getTitle(drawing)}
          form={form}
        />
      }
      footer={<SubmitButton form={form} label={t('drawings.uploadRevision')} onSubmit={saveRevision} />}
    >
      <DrawingFileField form={form} />
      <RevisionNoteField control={form.control} label={replacedRevision && t('drawings.changeNote')} />
      {refusedRevision && (
        <Notice
          tone="warning"
          icon={FileX}
          message={t('drawings.replacesRefused', { name: refusedRevision.fileName })}
        />
      )}
      {replacedRevision && (
        <Notice
          icon={Layers}
          message={t('drawings.supersedes', {
            label: replacedRevision.label,
            context: replacedRevision.approvalStatus,
          })}
        />
      )}
    </FormScreen>
  )
}

function NoteForm({ drawing, revision, project }) {
  const { t } = useTranslation()
  const defaultValues = { note: revision.note }
  const { form, saveAndClose } = useItemForm(revisionResource, { project, record: revision, defaultValues })

  return (
    <FormScreen
      header={
        <DraftHeader
          title={t('drawings.editNote')}
          subtitle={getRevisionTitle(t, drawing, revision)}
          form={form}
        />
      }
      footer={<SubmitButton form={form} label={t('common.save')} onSubmit={saveAndClose} />}
    >
      <ApprovalEditNotice item={revision} />
      <RevisionNoteField control={form.control} />
    </FormScreen>
  )
}

/** Uploads a revision of the route's `drawingId`, or edits the note of the revision `id`. */
export default function RevisionFormScreen({ route }) {
  const { projectId, drawingId, id } = route.params
  if (id) return <RevisionLoader route={route}>{(records) => <NoteForm {...records} />}</RevisionLoader>
  return (
    <DrawingLoader projectId={projectId} drawingId={drawingId}>
      {(records) => <UploadForm {...records} />}
    </DrawingLoader>
  )
}
