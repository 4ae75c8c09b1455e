import { useNavigation } from '@react-navigation/native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useDeleteProject, useUnsentCount } from '../../queries/projects'
import { useIsOnline } from '../../queries/session'
import Button from '../common/Button'
import Notice from '../common/Notice'
import Sheet from '../common/Sheet'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

export default function DeleteProjectSheet({ project, onExport, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showToast } = useFeedback()
  const isOnline = useIsOnline()
  const unsentCount = useUnsentCount(project.id)
  const deleteProject = useDeleteProject()
  const form = useForm({ defaultValues: { name: '' } })

  async function submitName({ name }) {
    await deleteProject(project, name)
    navigation.popToTop()
    showToast(t('projects.deleted'))
  }

  function openExport() {
    onClose()
    onExport()
  }

  return (
    <Sheet title={t('projects.deleteTitle')} message={t('projects.deleteMessage')} onClose={onClose}>
      {!isOnline && <Notice tone="textMuted" icon={CloudOff} message={t('errors.network')} />}
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon={CloudUpload}
          message={t('projects.unsentWork', { count: unsentCount })}
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label={t('projects.name')}
        hint={t('projects.typeName', { name: project.name })}
        isRequired
        autoCorrect={false}
      />
      <SubmitButton
        form={form}
        variant="danger"
        label={t('projects.deleteConfirm')}
        disabled={!isOnline}
        onSubmit={submitName}
      />
      <Button variant="secondary" label={t('projects.exportFirst')} onPress={openExport} />
    </Sheet>
  )
}
