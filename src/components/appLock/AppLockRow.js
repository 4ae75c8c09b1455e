import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { usePreference } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import Button from '../common/Button'
import Sheet from '../common/Sheet'
import SwitchRow from '../common/SwitchRow'

/** Both directions authenticate: turning on proves that unlocking works, and turning off is protected. */
export default function AppLockRow() {
  const { t } = useTranslation()
  const { showError } = useFeedback()
  const { biometrics } = useAdapters()
  const [isOn, setIsOn] = usePreference('isAppLockOn')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const closeSheet = () => setIsSheetOpen(false)

  async function changeLock(value) {
    if (!(await biometrics.hasScreenLock())) return value ? setIsSheetOpen(true) : setIsOn(false)
    if (await biometrics.authenticate(t('appLock.prompt'), t('common.cancel'))) setIsOn(value)
  }

  return (
    <>
      <SwitchRow
        icon={LockKeyhole}
        title={t('appLock.title')}
        subtitle={t('appLock.hint')}
        value={isOn}
        onChange={(value) => changeLock(value).catch(showError)}
      />
      {isSheetOpen && (
        <Sheet title={t('appLock.noPasscodeTitle')} message={t('appLock.noPasscode')} onClose={closeSheet}>
          <Button label={t('common.close')} variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  )
}
