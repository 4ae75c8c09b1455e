import { useTranslation } from 'react-i18next'
import TextField from '../forms/TextField'

const MAX_EMAIL_LENGTH = 254
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/

export default function EmailField(props) {
  const { t } = useTranslation()
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      isRequired
      maxLength={MAX_EMAIL_LENGTH}
      validate={(text) => (EMAIL_PATTERN.test(text) ? undefined : t('auth.invalidEmail'))}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  )
}
