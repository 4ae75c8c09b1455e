import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import AuthForm from '../../components/auth/AuthForm'
import EmailField from '../../components/auth/EmailField'
import PasswordField from '../../components/auth/PasswordField'
import ProviderButtons from '../../components/auth/ProviderButtons'
import { getNextFieldProps, useSubmitKey } from '../../components/auth/returnKey'
import Button from '../../components/common/Button'
import SubmitButton from '../../components/forms/SubmitButton'
import { spacing } from '../../constants/spacing'
import { ROUTES } from '../../navigation/routeNames'
import { useAuthActions } from '../../queries/auth'

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation()
  const { signIn } = useAuthActions()
  const form = useForm({ defaultValues: { email: '', password: '' } })
  const { submitRef, lastFieldProps } = useSubmitKey()

  async function signInWithPassword({ email, password }) {
    try {
      await signIn('password', { email: email.trim(), password })
    } catch (error) {
      if (error.code !== 'invalid_credentials') throw error
      form.setError('password', { message: t('errors.invalid_credentials') }, { shouldFocus: true })
    }
  }

  return (
    <AuthForm
      title={t('auth.signInTitle')}
      message={t('auth.signInMessage')}
      footer={
        <SubmitButton ref={submitRef} form={form} label={t('auth.signIn')} onSubmit={signInWithPassword} />
      }
    >
      <EmailField control={form.control} {...getNextFieldProps(form, 'password')} />
      <PasswordField control={form.control} {...lastFieldProps} />
      <Button
        label={t('auth.forgotPassword')}
        variant="link"
        isCompact
        style={styles.forgotPassword}
        onPress={() => navigation.navigate(ROUTES.resetPassword, { email: form.getValues('email') })}
      />
      <ProviderButtons offeredMethods={['passkey', 'apple', 'google']} hasDivider />
    </AuthForm>
  )
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.medium, marginRight: -spacing.medium },
})
