import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import AuthForm from '../../components/auth/AuthForm'
import EmailField from '../../components/auth/EmailField'
import PasswordField from '../../components/auth/PasswordField'
import { getNextFieldProps, useSubmitKey } from '../../components/auth/returnKey'
import SubmitButton from '../../components/forms/SubmitButton'
import TextField from '../../components/forms/TextField'
import { useAuthActions } from '../../queries/auth'

export default function SignUpScreen() {
  const { t } = useTranslation()
  const { signUp } = useAuthActions()
  const form = useForm({ defaultValues: { name: '', email: '', password: '' } })
  const { submitRef, lastFieldProps } = useSubmitKey()
  const createAccount = (values) => signUp({ ...values, email: values.email.trim() })

  return (
    <AuthForm
      title={t('auth.signUpTitle')}
      message={t('auth.signUpMessage')}
      footer={<SubmitButton ref={submitRef} form={form} label={t('auth.signUp')} onSubmit={createAccount} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        isRequired
        autoCapitalize="words"
        autoComplete="name"
        {...getNextFieldProps(form, 'email')}
      />
      <EmailField control={form.control} {...getNextFieldProps(form, 'password')} />
      <PasswordField control={form.control} isNew {...lastFieldProps} />
    </AuthForm>
  )
}
