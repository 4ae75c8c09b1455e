import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import ApprovalEditNotice from '../../components/approvals/ApprovalEditNotice'
import DateField from '../../components/forms/DateField'
import DraftHeader from '../../components/forms/DraftHeader'
import FormScreen from '../../components/forms/FormScreen'
import SubmitButton from '../../components/forms/SubmitButton'
import TextField from '../../components/forms/TextField'
import PhotoField from '../../components/photos/PhotoField'
import ReadOnlyNotice from '../../components/records/ReadOnlyNotice'
import RecordLoader from '../../components/records/RecordLoader'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useStage, useStageWrites } from '../../queries/stages'

function StageForm({ stage, project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { createRecord, updateRecord } = useStageWrites()
  const form = useDraftForm(`stage:${stage?.id ?? `new:${project.id}`}`, {
    title: stage?.title ?? '',
    area: stage?.area ?? '',
    startDate: stage?.startDate ?? null,
    endDate: stage?.endDate ?? null,
    photos: stage?.photos ?? [],
  })

  function validateEndDate(endDate) {
    const startDate = form.getValues('startDate')
    return startDate && endDate < startDate ? t('errors.end_before_start') : undefined
  }

  async function saveStage({ photos, ...values }) {
    const { changes, photoChanges } = form.getChanges()
    if (stage) await updateRecord(stage, changes, photoChanges)
    else await createRecord({ projectId: project.id, ...values }, { photos })
    form.clearDraft()
    navigation.goBack()
  }

  return (
    <FormScreen
      header={
        <DraftHeader title={t(stage ? 'stages.edit' : 'stages.new')} subtitle={project.name} form={form} />
      }
      footer={<SubmitButton form={form} label={t('stages.save')} onSubmit={saveStage} />}
    >
      <ReadOnlyNotice project={project} />
      <ApprovalEditNotice item={stage} />
      <TextField
        control={form.control}
        name="title"
        label={t('stages.title')}
        placeholder={t('stages.titlePlaceholder')}
        isRequired
      />
      <TextField
        control={form.control}
        name="area"
        label={t('stages.area')}
        placeholder={t('stages.areaPlaceholder')}
      />
      <DateField control={form.control} name="startDate" label={t('stages.startDate')} />
      <DateField
        control={form.control}
        name="endDate"
        label={t('stages.endDate')}
        minDate={form.values.startDate ?? undefined}
        validate={validateEndDate}
      />
      <PhotoField form={form} />
    </FormScreen>
  )
}

function StageEditor({ projectId, id }) {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t('stages.edit')} projectId={projectId} query={useStage(projectId, id)}>
      {(stage, project) => <StageForm stage={stage} project={project} />}
    </RecordLoader>
  )
}

export default function StageFormScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  if (id) return <StageEditor projectId={projectId} id={id} />
  return (
    <RecordLoader title={t('stages.new')} projectId={projectId}>
      {(_, project) => <StageForm project={project} />}
    </RecordLoader>
  )
}
