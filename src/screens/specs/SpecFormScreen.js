import { useTranslation } from 'react-i18next'
import TextField from '../../components/forms/TextField'
import FormLoader from '../../components/lists/FormLoader'
import ItemForm from '../../components/lists/ItemForm'
import { selectStudioPhotos } from '../../components/lists/itemPhotos'
import Suggestions from '../../components/lists/Suggestions'
import { useItemForm } from '../../components/lists/useItemForm'
import PhotoField from '../../components/photos/PhotoField'
import ChangeRequestNotice from '../../components/specs/ChangeRequestNotice'
import { specResource, useSpecs } from '../../queries/specs'
import { suggestValues } from '../../utils/suggestions'

const MAX_CODE_LENGTH = 50

function SpecForm({ screenTitle, spec, project }) {
  const { t } = useTranslation()
  const { data: specs = [] } = useSpecs(project.id)
  const { code = '', title = '', location = '', description = '' } = spec ?? {}
  const { form, saveAndClose } = useItemForm(specResource, {
    project,
    record: spec,
    defaultValues: { code, title, location, description, photos: spec ? selectStudioPhotos(spec) : [] },
  })

  return (
    <ItemForm
      title={screenTitle}
      project={project}
      approvableItem={spec}
      form={form}
      action={{ label: t('specs.save'), onSubmit: saveAndClose }}
    >
      {spec?.approvalStatus === 'change_requested' && <ChangeRequestNotice spec={spec} />}
      <PhotoField form={form} />
      <TextField
        control={form.control}
        name="title"
        label={t('specs.title')}
        placeholder={t('specs.titlePlaceholder')}
        isRequired
      />
      <TextField
        control={form.control}
        name="code"
        label={t('specs.code')}
        placeholder={t('specs.codePlaceholder')}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Suggestions
        form={form}
        name="location"
        options={suggestValues(specs, 'location', form.values.location)}
      >
        <TextField
          control={form.control}
          name="location"
          label={t('specs.location')}
          placeholder={t('specs.locationPlaceholder')}
        />
      </Suggestions>
      <TextField
        control={form.control}
        name="description"
        label={t('specs.description')}
        placeholder={t('specs.descriptionPlaceholder')}
        multiline
      />
    </ItemForm>
  )
}

export default function SpecFormScreen({ route }) {
  const { t } = useTranslation()
  const title = t(route.params.id ? 'specs.edit' : 'specs.new')
  return (
    <FormLoader resource={specResource} route={route} title={title}>
      {(spec, project) => <SpecForm screenTitle={title} spec={spec} project={project} />}
    </FormLoader>
  )
}
