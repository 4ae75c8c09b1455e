import { useTranslation } from 'react-i18next'
import DateField from '../../components/forms/DateField'
import TextField from '../../components/forms/TextField'
import FormLoader from '../../components/lists/FormLoader'
import ItemForm from '../../components/lists/ItemForm'
import { selectStudioPhotos } from '../../components/lists/itemPhotos'
import { useItemForm } from '../../components/lists/useItemForm'
import PhotoField from '../../components/photos/PhotoField'
import { stageResource } from '../../queries/stages'

function StageForm({ screenTitle, stage, project }) {
  const { t } = useTranslation()
  const { title = '', area = '', startDate = null, endDate = null } = stage ?? {}
  const { form, saveAndClose } = useItemForm(stageResource, {
    project,
    record: stage,
    defaultValues: { title, area, startDate, endDate, photos: stage ? selectStudioPhotos(stage) : [] },
  })

  function validateEndDate(date) {
    const earliestDate = form.getValues('startDate')
    return earliestDate && date < earliestDate ? t('errors.end_before_start') : undefined
  }

  return (
    <ItemForm
      title={screenTitle}
      project={project}
      approvableItem={stage}
      form={form}
      action={{ label: t('stages.save'), onSubmit: saveAndClose }}
    >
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
    </ItemForm>
  )
}

export default function StageFormScreen({ route }) {
  const { t } = useTranslation()
  const title = t(route.params.id ? 'stages.edit' : 'stages.new')
  return (
    <FormLoader resource={stageResource} route={route} title={title}>
      {(stage, project) => <StageForm screenTitle={title} stage={stage} project={project} />}
    </FormLoader>
  )
}
