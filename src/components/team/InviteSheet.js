import Send from 'lucide-react-native/icons/send'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useTeamActions } from '../../queries/members'
import Sheet from '../common/Sheet'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

export default function InviteSheet({ onClose }) {
  const { t } = useTranslation()
  const { showToast } = useFeedback()
  const { inviteTeammate } = useTeamActions()
  const form = useForm({ defaultValues: { email: '' } })

  async function sendInvite({ email }) {
    const member = await inviteTeammate(email.trim())
    onClose()
    showToast(t('team.inviteQueued', { email: member.email }))
  }

  return (
    <Sheet title={t('team.invite')} message={t('team.access')} onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        label={t('team.email')}
        hint={t('team.emailHint')}
        isRequired
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton form={form} icon={Send} label={t('team.sendInvite')} onSubmit={sendInvite} />
    </Sheet>
  )
}
