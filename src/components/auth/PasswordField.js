import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from '../common/IconButton'
import TextField from '../forms/TextField'

const MAX_PASSWORD_LENGTH = 256

/** `isNew` shows the rule, and lets a password manager suggest one. */
export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)
  return (
    <TextField
      name="password"
      label={t('auth.password')}
      hint={isNew && t('auth.passwordHint')}
      isRequired
      maxLength={MAX_PASSWORD_LENGTH}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  )
}
