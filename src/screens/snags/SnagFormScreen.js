import { useTranslation } from 'react-i18next'
import TextField from '../../components/forms/TextField'
import FormLoader from '../../components/lists/FormLoader'
import ItemForm from '../../components/lists/ItemForm'
import Suggestions from '../../components/lists/Suggestions'
import { useItemForm } from '../../components/lists/useItemForm'
import PhotoField from '../../components/photos/PhotoField'
import { selectBeforePhotos } from '../../components/snags/snagPhotos'
import { useFeedback } from '../../hooks/useFeedback'
import { snagResource, useSnags } from '../../queries/snags'
import { suggestValues } from '../../utils/suggestions'

const MAX_TITLE_LENGTH = 500
const BLANK_VALUES = { title: '', assignee: '', photos: [] }

function getFormValues(snag) {
  // A closed snag must keep its "after" photo, so the form does not offer to remove it.
  const photos = snag.status === 'closed' ? selectBeforePhotos(snag) : snag.photos
  return { title: snag.title, assignee: snag.assignee, photos }
}

function SnagForm({ title, snag, project }) {
  const { t } = useTranslation()
  const { showToast } = useFeedback()
  const { data: snags = [] } = useSnags(project.id)
  const { form, saveItem, saveAndClose } = useItemForm(snagResource, {
    project,
    record: snag,
    defaultValues: snag ? getFormValues(snag) : BLANK_VALUES,
  })

  async function saveAndAddAnother({ assignee }) {
    await saveItem({ ...BLANK_VALUES, assignee })
    showToast(t('snags.saved'))
  }

  return (
    <ItemForm
      title={title}
      project={project}
      form={form}
      action={{ label: t('snags.save'), onSubmit: saveAndClose }}
      secondaryAction={!snag && { label: t('snags.saveAndAddAnother'), onSubmit: saveAndAddAnother }}
    >
      <PhotoField form={form} side="before" />
      <TextField
        control={form.control}
        name="title"
        label={t('snags.title')}
        placeholder={t('snags.titlePlaceholder')}
        isRequired
        multiline
        maxLength={MAX_TITLE_LENGTH}
      />
      <Suggestions
        form={form}
        name="assignee"
        options={suggestValues(snags, 'assignee', form.values.assignee)}
      >
        <TextField
          control={form.control}
          name="assignee"
          label={t('snags.assignee')}
          placeholder={t('snags.assigneePlaceholder')}
          autoCapitalize="words"
        />
      </Suggestions>
    </ItemForm>
  )
}

export default function SnagFormScreen({ route }) {
  const { t } = useTranslation()
  const title = t(route.params.id ? 'snags.edit' : 'snags.new')
  return (
    <FormLoader resource={snagResource} route={route} title={title}>
      {(snag, project) => <SnagForm title={title} snag={snag} project={project} />}
    </FormLoader>
  )
}
