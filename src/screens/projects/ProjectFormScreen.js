import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import DraftHeader from '../../components/forms/DraftHeader'
import FormScreen from '../../components/forms/FormScreen'
import SubmitButton from '../../components/forms/SubmitButton'
import TextField from '../../components/forms/TextField'
import WhatsappField from '../../components/projects/WhatsappField'
import RecordLoader from '../../components/records/RecordLoader'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { ROUTES } from '../../navigation/routeNames'
import { useIsAtProjectLimit, useProjectWrites } from '../../queries/projects'
import { useMe } from '../../queries/session'
import { formatPhoneNumber, parseWhatsappNumber } from '../../utils/phoneNumbers'

const MAX_ADDRESS_LENGTH = 1000

/** Returns the form's `values` as the server stores them, so that an unsent project shows and dials alike. */
function normalizeValues(values, countryCode) {
  const normalizeValue = (name, text) =>
    name === 'clientWhatsapp' ? (parseWhatsappNumber(text, countryCode) ?? '') : text.trim()
  return Object.fromEntries(Object.entries(values).map(([name, text]) => [name, normalizeValue(name, text)]))
}

function ProjectForm({ project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { createRecord, updateRecord } = useProjectWrites()
  const { showUpgradePrompt } = useUpgradePrompt()
  const { countryCode } = useMe().studio
  const isAtLimit = useIsAtProjectLimit()
  const form = useDraftForm(`project:${project?.id ?? 'new'}`, {
    name: project?.name ?? '',
    clientName: project?.clientName ?? '',
    clientWhatsapp: formatPhoneNumber(project?.clientWhatsapp ?? ''),
    address: project?.address ?? '',
  })

  async function createProject(values) {
    if (isAtLimit) {
      showUpgradePrompt('project_limit_reached')
      return
    }
    const projectId = await form.reserveRecordId()
    await createRecord({ id: projectId, ...normalizeValues(values, countryCode) })
    form.clearDraft()
    navigation.replace(ROUTES.project, { projectId })
  }

  async function updateProject() {
    await updateRecord(project, normalizeValues(form.getChanges().changes, countryCode))
    form.clearDraft()
    navigation.goBack()
  }

  return (
    <FormScreen
      header={<DraftHeader title={t(project ? 'projects.edit' : 'projects.new')} form={form} />}
      footer={
        <SubmitButton
          form={form}
          label={t('projects.save')}
          onSubmit={project ? updateProject : createProject}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('projects.name')}
        placeholder={t('projects.namePlaceholder')}
        autoCapitalize="words"
        isRequired
      />
      <TextField
        control={form.control}
        name="clientName"
        label={t('projects.clientName')}
        autoCapitalize="words"
      />
      <WhatsappField form={form} />
      <TextField
        control={form.control}
        name="address"
        label={t('projects.address')}
        multiline
        maxLength={MAX_ADDRESS_LENGTH}
      />
    </FormScreen>
  )
}

export default function ProjectFormScreen({ route }) {
  const { t } = useTranslation()
  const id = route.params?.id ?? route.params?.projectId
  if (!id) return <ProjectForm />
  return (
    <RecordLoader title={t('projects.edit')} projectId={id}>
      {(_, project) => <ProjectForm project={project} />}
    </RecordLoader>
  )
}
