import { useMutation } from '@tanstack/react-query'
import UserRoundKey from 'lucide-react-native/icons/user-round-key'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import { useAuthActions, useProviders } from '../../queries/auth'
import { useAdapters } from '../../services/contexts'
import AppText from '../common/AppText'
import Button from '../common/Button'
import ErrorNotice from '../common/ErrorNotice'

function Divider() {
  const { t } = useTranslation()
  const lineStyle = [styles.line, { backgroundColor: useTheme().colors.border }]
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <AppText variant="secondary" color="textMuted">
        {t('auth.or')}
      </AppText>
      <View style={lineStyle} />
    </View>
  )
}

/** The buttons of those `offeredMethods` that the server and this phone support. */
export default function ProviderButtons({ offeredMethods, hasDivider }) {
  const { t } = useTranslation()
  const { isDark } = useTheme()
  const { AppleButton, GoogleButton } = useAdapters().signIn
  const { methods, getCredential } = useProviders()
  const { signIn } = useAuthActions()
  const {
    mutate: signInWith,
    isPending,
    error,
    variables: lastMethod,
  } = useMutation({
    async mutationFn(method) {
      const fields = await getCredential(method)
      if (fields) await signIn(method, fields)
    },
  })
  const shownMethods = offeredMethods.filter((method) => methods.includes(method))
  if (shownMethods.length === 0) return null

  const buttonByMethod = {
    apple: <AppleButton isDark={isDark} style={styles.providerButton} onPress={() => signInWith('apple')} />,
    google: <GoogleButton style={styles.providerButton} onPress={() => signInWith('google')} />,
    passkey: (
      <Button
        label={t('auth.signInWithPasskey')}
        icon={UserRoundKey}
        variant="secondary"
        onPress={() => signInWith('passkey')}
      />
    ),
  }

  return (
    <View style={[styles.buttons, isPending && styles.pending]}>
      {hasDivider && <Divider />}
      <ErrorNotice error={error} onRetry={() => signInWith(lastMethod)} />
      {shownMethods.map((method) => (
        <View key={method}>
          {isPending && method === lastMethod ? (
            <Button label={t('auth.signingIn')} variant="secondary" isLoading />
          ) : (
            buttonByMethod[method]
          )}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  pending: { pointerEvents: 'none' },
  // Google's iOS button has this fixed height.
  providerButton: { width: '100%', height: 48 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, marginBottom: spacing.small },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
})
