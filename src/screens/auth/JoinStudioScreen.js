import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import AuthForm from '../../components/auth/AuthForm'
import { useSubmitKey } from '../../components/auth/returnKey'
import SubmitButton from '../../components/forms/SubmitButton'
import TextField from '../../components/forms/TextField'
import { useOnboardingActions } from '../../queries/auth'

const MAX_CODE_LENGTH = 100

export default function JoinStudioScreen() {
  const { t } = useTranslation()
  const { joinStudio } = useOnboardingActions()
  const form = useForm({ defaultValues: { code: '' } })
  const { submitRef, lastFieldProps } = useSubmitKey()

  return (
    <AuthForm
      title={t('onboarding.joinTitle')}
      message={t('onboarding.joinMessage')}
      footer={<SubmitButton ref={submitRef} form={form} label={t('onboarding.join')} onSubmit={joinStudio} />}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('onboarding.inviteCode')}
        hint={t('onboarding.inviteCodeHint')}
        placeholder="XXXX-XXXX-XXXX"
        isRequired
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        {...lastFieldProps}
      />
    </AuthForm>
  )
}
