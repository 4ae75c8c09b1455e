import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import AuthForm from '../../components/auth/AuthForm'
import EmailField from '../../components/auth/EmailField'
import PasswordField from '../../components/auth/PasswordField'
import { getNextFieldProps, useSubmitKey } from '../../components/auth/returnKey'
import Button from '../../components/common/Button'
import SubmitButton from '../../components/forms/SubmitButton'
import TextField from '../../components/forms/TextField'
import { useFeedback } from '../../hooks/useFeedback'
import { useAuthActions } from '../../queries/auth'

function EmailStep({ initialEmail, onSent }) {
  const { t } = useTranslation()
  const { sendResetCode } = useAuthActions()
  const form = useForm({ defaultValues: { email: initialEmail } })
  const { submitRef, lastFieldProps } = useSubmitKey()

  async function sendCode({ email }) {
    await sendResetCode(email.trim())
    onSent(email.trim())
  }

  return (
    <AuthForm
      title={t('auth.resetTitle')}
      message={t('auth.resetMessage')}
      footer={<SubmitButton ref={submitRef} form={form} label={t('auth.sendCode')} onSubmit={sendCode} />}
    >
      <EmailField control={form.control} {...lastFieldProps} />
    </AuthForm>
  )
}

function CodeStep({ email }) {
  const { t } = useTranslation()
  const { showError, showToast } = useFeedback()
  const { resetPassword, sendResetCode } = useAuthActions()
  const form = useForm({ defaultValues: { code: '', password: '' } })
  const { submitRef, lastFieldProps } = useSubmitKey()
  const savePassword = (values) => resetPassword({ email, ...values })
  const { mutate: resendCode, isPending } = useMutation({
    mutationFn: () => sendResetCode(email),
    onSuccess: () => showToast(t('auth.codeResent')),
    onError: (error) => showError(error, resendCode),
  })

  return (
    <AuthForm
      title={t('auth.codeTitle')}
      message={t('auth.codeMessage', { email })}
      footer={
        <SubmitButton ref={submitRef} form={form} label={t('auth.resetPassword')} onSubmit={savePassword} />
      }
    >
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        isRequired
        inputMode="numeric"
        autoComplete="one-time-code"
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField control={form.control} label={t('auth.newPassword')} isNew {...lastFieldProps} />
      <Button
        label={t('auth.resendCode')}
        variant="link"
        isCompact
        isLoading={isPending}
        onPress={() => resendCode()}
      />
    </AuthForm>
  )
}

export default function ResetPasswordScreen({ route }) {
  const [recipient, setRecipient] = useState(null)
  if (recipient) return <CodeStep email={recipient} />
  return <EmailStep initialEmail={route.params.email} onSent={setRecipient} />
}
