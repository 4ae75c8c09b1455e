import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'
import { AUTH_COLUMN_STYLE } from '../../components/auth/AuthForm'
import AuthHeader from '../../components/auth/AuthHeader'
import { LANGUAGE_OPTIONS } from '../../components/auth/languageOptions'
import ProviderButtons from '../../components/auth/ProviderButtons'
import AppText from '../../components/common/AppText'
import Button from '../../components/common/Button'
import Chips from '../../components/common/Chips'
import Notice from '../../components/common/Notice'
import PlinthMark from '../../components/common/PlinthMark'
import Screen from '../../components/common/Screen'
import ScrollContent from '../../components/common/ScrollContent'
import { spacing } from '../../constants/spacing'
import { ROUTES } from '../../navigation/routeNames'
import { usePreference } from '../../queries/session'
import { useAppServices } from '../../services/contexts'

// At the default text size. A shorter window omits the headline, so that the buttons show without scrolling.
const FULL_LAYOUT_MIN_HEIGHT = 700

export default function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation()
  const [, setLanguage] = usePreference('language')
  const isRevoked = useStore(useAppServices().session.store, (state) => state.isRevoked)
  const { height, fontScale } = useWindowDimensions()
  const isTall = height >= FULL_LAYOUT_MIN_HEIGHT * fontScale

  return (
    <Screen>
      <AuthHeader>
        <Chips isWrapped options={LANGUAGE_OPTIONS} value={i18n.language} onChange={setLanguage} />
      </AuthHeader>
      <ScrollContent style={AUTH_COLUMN_STYLE}>
        <View style={styles.brand}>
          <PlinthMark hasGuides color="text" width={isTall ? 220 : 120} />
          <AppText variant="display" role="heading" maxFontSizeMultiplier={1.3} style={styles.name}>
            Plinth
          </AppText>
          <AppText color="textMuted" isCentered>
            {t('auth.tagline')}
          </AppText>
        </View>
        {isRevoked && <Notice tone="warning" message={t('auth.sessionEnded')} />}
        {isTall && !isRevoked && (
          <View style={styles.introduction}>
            <AppText variant="title">{t('auth.headline')}</AppText>
            <AppText color="textMuted">{t('auth.summary')}</AppText>
          </View>
        )}
        <View style={styles.actions}>
          <ProviderButtons offeredMethods={['apple', 'google']} />
          {isRevoked ? (
            <Button label={t('auth.signIn')} onPress={() => navigation.navigate(ROUTES.signIn)} />
          ) : (
            <Button
              label={t('auth.signUpWithEmail')}
              icon={Mail}
              onPress={() => navigation.navigate(ROUTES.signUp)}
            />
          )}
          <Button
            label={t(isRevoked ? 'auth.signUpWithEmail' : 'auth.haveAccount')}
            variant="link"
            isCompact
            onPress={() => navigation.navigate(isRevoked ? ROUTES.signUp : ROUTES.signIn)}
          />
        </View>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.small },
  name: { marginTop: spacing.small, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  introduction: { gap: spacing.tiny, marginBottom: spacing.small },
  actions: { gap: 10 },
})
