import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard } from 'react-native'
import { useBackButton } from '../../hooks/useBackButton'
import { usePreference } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import Button from '../common/Button'
import EmptyState from '../common/EmptyState'
import ErrorNotice from '../common/ErrorNotice'
import Footer from '../common/Footer'
import Screen from '../common/Screen'
import ScrollContent from '../common/ScrollContent'

/** Prompts once by itself, as soon as the app `isActive`; after that, on the button. */
export default function LockScreen({ isActive, onUnlock }) {
  const { t } = useTranslation()
  const { biometrics } = useAdapters()
  const [, setIsAppLockOn] = usePreference('isAppLockOn')
  const [error, setError] = useState(null)
  const hasPromptedRef = useRef(false)
  useBackButton(() => BackHandler.exitApp())

  async function authenticateUser() {
    // Removing the phone's passcode took that passcode, and leaves nothing to authenticate with.
    if (!(await biometrics.hasScreenLock())) setIsAppLockOn(false)
    else if (await biometrics.authenticate(t('appLock.prompt'), t('common.cancel'))) onUnlock()
  }

  const promptUser = () => authenticateUser().catch(setError)
  const promptAutomatically = useEffectEvent(promptUser)

  useEffect(() => {
    if (!isActive || hasPromptedRef.current) return
    hasPromptedRef.current = true
    Keyboard.dismiss()
    promptAutomatically()
  }, [isActive])

  return (
    <Screen>
      <ScrollContent>
        <EmptyState title={t('appLock.locked')} message={t('appLock.lockedMessage')} />
      </ScrollContent>
      <Footer>
        <ErrorNotice error={error} />
        <Button label={t('appLock.unlock')} icon={LockKeyhole} onPress={promptUser} />
      </Footer>
    </Screen>
  )
}
