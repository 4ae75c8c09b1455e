import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'
import AuthHeader from '../../components/auth/AuthHeader'
import AuthLayout, { AUTH_COLUMN_STYLE } from '../../components/auth/AuthLayout'
import Brand from '../../components/auth/Brand'
import { LANGUAGE_OPTIONS } from '../../components/auth/languageOptions'
import ProviderButtons from '../../components/auth/ProviderButtons'
import AppText from '../../components/common/AppText'
import Button from '../../components/common/Button'
import Chips from '../../components/common/Chips'
import Notice from '../../components/common/Notice'
import Screen from '../../components/common/Screen'
import ScrollContent from '../../components/common/ScrollContent'
import { spacing } from '../../constants/spacing'
import { useIsTablet } from '../../hooks/useIsTablet'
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
  const isTablet = useIsTablet()
  const isTall = height >= FULL_LAYOUT_MIN_HEIGHT * fontScale

  return (
    <AuthLayout>
      <Screen>
        <AuthHeader>
          <Chips isWrapped options={LANGUAGE_OPTIONS} value={i18n.language} onChange={setLanguage} />
        </AuthHeader>
        <ScrollContent style={styles.content}>
          {!isTablet && <Brand markWidth={isTall ? 220 : 120} />}
          {isRevoked && <Notice tone="warning" message={t('auth.sessionEnded')} />}
          {(isTall || isTablet) && !isRevoked && (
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
    </AuthLayout>
  )
}

const styles = StyleSheet.create({
  content: { ...AUTH_COLUMN_STYLE, justifyContent: 'center' },
  introduction: { gap: spacing.tiny, marginBottom: spacing.small },
  actions: { gap: 10 },
})
