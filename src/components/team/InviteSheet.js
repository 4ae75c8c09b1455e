import Send from 'lucide-react-native/icons/send'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useTeamActions } from '../../queries/members'
import EmailField from '../auth/EmailField'
import { useSubmitKey } from '../auth/returnKey'
import Sheet from '../common/Sheet'
import SubmitButton from '../forms/SubmitButton'

export default function InviteSheet({ onClose }) {
  const { t } = useTranslation()
  const { showToast } = useFeedback()
  const { inviteTeammate } = useTeamActions()
  const form = useForm({ defaultValues: { email: '' } })
  const { submitRef, lastFieldProps } = useSubmitKey()

  async function sendInvite({ email }) {
    const member = await inviteTeammate(email.trim())
    onClose()
    showToast(t('team.inviteQueued', { email: member.email }))
  }

  return (
    <Sheet title={t('team.invite')} message={t('team.access')} onClose={onClose}>
      <EmailField
        control={form.control}
        label={t('team.email')}
        hint={t('team.emailHint')}
        autoComplete="off"
        textContentType="none"
        {...lastFieldProps}
      />
      <SubmitButton
        ref={submitRef}
        form={form}
        icon={Send}
        label={t('team.sendInvite')}
        onSubmit={sendInvite}
      />
    </Sheet>
  )
}
