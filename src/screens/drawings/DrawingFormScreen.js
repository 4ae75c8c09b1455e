import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import ApprovalEditNotice from '../../components/approvals/ApprovalEditNotice'
import Notice from '../../components/common/Notice'
import DrawingFileField from '../../components/drawings/DrawingFileField'
import DrawingLoader from '../../components/drawings/DrawingLoader'
import RevisionNoteField from '../../components/drawings/RevisionNoteField'
import DraftHeader from '../../components/forms/DraftHeader'
import FormScreen from '../../components/forms/FormScreen'
import SubmitButton from '../../components/forms/SubmitButton'
import TextField from '../../components/forms/TextField'
import { useItemForm } from '../../components/lists/useItemForm'
import RecordLoader from '../../components/records/RecordLoader'
import { useDraftForm } from '../../hooks/useDraftForm'
import { ROUTES } from '../../navigation/routeNames'
import { drawingResource, useDrawingWrites } from '../../queries/drawings'
import { useRevisionWrites } from '../../queries/revisions'
import { parseDrawingName } from '../../utils/drawingFiles'

const MAX_NUMBER_LENGTH = 50

function NameFields({ control, editable }) {
  const { t } = useTranslation()
  return (
    <>
      <TextField control={control} name="title" label={t('drawings.title')} editable={editable} isRequired />
      <TextField
        control={control}
        name="number"
        label={t('drawings.number')}
        placeholder="A-101"
        maxLength={MAX_NUMBER_LENGTH}
        editable={editable}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  )
}

function NewDrawingForm({ project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { createRecord } = useDrawingWrites()
  const { planRevision } = useRevisionWrites()
  const projectId = project.id
  const form = useDraftForm(`drawings:${projectId}:new`, { files: [], title: '', number: '', note: '' })

  function fillEmptyFields(fileName) {
    for (const [name, value] of Object.entries(parseDrawingName(fileName))) {
      if (!form.getValues(name)) form.setValue(name, value, { shouldValidate: true })
    }
  }

  async function saveDrawing({ files: [file], title, number, note }) {
    const drawingId = await form.reserveRecordId()
    await createRecord(
      { id: drawingId, projectId, title: title.trim(), number: number.trim() },
      { childOperations: planRevision({ projectId, drawingId, file, note }) },
    )
    form.clearDraft()
    navigation.replace(ROUTES.drawing, { projectId, id: drawingId })
  }

  return (
    <FormScreen
      header={<DraftHeader title={t('drawings.new')} subtitle={project.name} form={form} />}
      footer={<SubmitButton form={form} label={t('drawings.upload')} onSubmit={saveDrawing} />}
    >
      <DrawingFileField form={form} onPick={fillEmptyFields} />
      <NameFields control={form.control} />
      <RevisionNoteField control={form.control} />
    </FormScreen>
  )
}

function RenameForm({ drawing, revisions, project }) {
  const { t } = useTranslation()
  const revision = revisions.find(({ id }) => id === drawing.currentRevisionId)
  const isLocked = revision?.approvalStatus === 'approved'
  const defaultValues = { title: drawing.title, number: drawing.number }
  const { form, saveAndClose } = useItemForm(drawingResource, { project, record: drawing, defaultValues })

  return (
    <FormScreen
      header={<DraftHeader title={t('drawings.rename')} subtitle={project.name} form={form} />}
      footer={
        <SubmitButton form={form} label={t('common.save')} disabled={isLocked} onSubmit={saveAndClose} />
      }
    >
      {isLocked ? (
        <Notice tone="warning" icon={Lock} message={t('drawings.renameLocked', { label: revision.label })} />
      ) : (
        <ApprovalEditNotice item={revision} />
      )}
      <NameFields control={form.control} editable={!isLocked} />
    </FormScreen>
  )
}

/** Creates a drawing with its first revision, or renames the drawing `id`. */
export default function DrawingFormScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  if (id) {
    return (
      <DrawingLoader projectId={projectId} drawingId={id}>
        {(records) => <RenameForm {...records} />}
      </DrawingLoader>
    )
  }
  return (
    <RecordLoader title={t('drawings.new')} projectId={projectId}>
      {(_, project) => <NewDrawingForm project={project} />}
    </RecordLoader>
  )
}
