import Languages from 'lucide-react-native/icons/languages'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import { useTranslation } from 'react-i18next'
import { useAlertSettings } from '../../queries/alerts'
import { usePreference } from '../../queries/session'
import AlertsRow from '../alerts/AlertsRow'
import AppLockRow from '../appLock/AppLockRow'
import { LANGUAGE_OPTIONS } from '../auth/languageOptions'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import ChoiceRow from './ChoiceRow'

const APPEARANCES = ['dark', 'light', 'system']

/** This phone's language, appearance, alerts and app lock. */
export default function PhoneSettings() {
  const { t } = useTranslation()
  const [language, setLanguage] = usePreference('language')
  const [appearance, setAppearance] = usePreference('appearance')
  const hasAlerts = useAlertSettings().isAvailable

  return (
    <Section title={t('settings.thisPhone')}>
      <RowGroup>
        <ChoiceRow
          icon={Languages}
          title={t('settings.phoneLanguage')}
          options={[{ value: null, label: t('settings.sameAsStudio') }, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={setLanguage}
        />
        <ChoiceRow
          icon={SunMoon}
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          getDetail={(value) => t(`settings.appearanceDetails.${value}`)}
          value={appearance}
          onChange={setAppearance}
        />
      </RowGroup>
      <RowGroup>
        {hasAlerts && <AlertsRow />}
        <AppLockRow />
      </RowGroup>
    </Section>
  )
}
