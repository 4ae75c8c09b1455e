import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import DraftHeader from '../../components/forms/DraftHeader'
import FormScreen from '../../components/forms/FormScreen'
import SubmitButton from '../../components/forms/SubmitButton'
import TextField from '../../components/forms/TextField'
import RecordLoader from '../../components/records/RecordLoader'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useProjectWrites } from '../../queries/projects'

function ProjectForm({ project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { createRecord, updateRecord } = useProjectWrites()
  const form = useDraftForm(`project:${project?.id ?? 'new'}`, {
    name: project?.name ?? '',
    clientName: project?.clientName ?? '',
    address: project?.address ?? '',
  })

  async function saveProject(values) {
    if (project) await updateRecord(project, form.getChanges().changes)
    else await createRecord(values)
    form.clearDraft()
    navigation.goBack()
  }

  return (
    <FormScreen
      header={<DraftHeader title={t(project ? 'projects.edit' : 'projects.new')} form={form} />}
      footer={<SubmitButton form={form} label={t('projects.save')} onSubmit={saveProject} />}
    >
      <TextField control={form.control} name="name" label={t('projects.name')} isRequired />
      <TextField control={form.control} name="clientName" label={t('projects.clientName')} />
      <TextField
        control={form.control}
        name="address"
        label={t('projects.address')}
        multiline
        maxLength={1000}
      />
    </FormScreen>
  )
}

export default function ProjectFormScreen({ route }) {
  const { t } = useTranslation()
  const id = route.params?.id
  if (!id) return <ProjectForm />
  return (
    <RecordLoader title={t('projects.edit')} projectId={id}>
      {(_, project) => <ProjectForm project={project} />}
    </RecordLoader>
  )
}
