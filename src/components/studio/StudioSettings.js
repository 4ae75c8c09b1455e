import Globe from 'lucide-react-native/icons/globe'
import { useTranslation } from 'react-i18next'
import { useIsOwner, useMe } from '../../queries/session'
import { useStudioActions } from '../../queries/studio'
import { LANGUAGE_OPTIONS } from '../auth/languageOptions'
import AppText from '../common/AppText'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import ChoiceRow from './ChoiceRow'
import ConnectionNotice from '../common/ConnectionNotice'
import CurrencyRow from './CurrencyRow'
import LogoRow from './LogoRow'
import NameRow from './NameRow'
import TimeZoneRow from './TimeZoneRow'

/** What the whole studio shares. The owner edits it, and a teammate reads it. */
export default function StudioSettings() {
  const { t } = useTranslation()
  const { studio } = useMe()
  const isOwner = useIsOwner()
  const { updateStudio } = useStudioActions()
  const getFieldProps = (name) => ({
    value: studio[name],
    onChange: (value) => updateStudio({ [name]: value }),
    isReadOnly: !isOwner,
  })

  return (
    <Section title={t('navigation.studio')}>
      {isOwner && <ConnectionNotice message={t('settings.offline')} />}
      <RowGroup>
        <NameRow {...getFieldProps('name')} />
        {isOwner && <LogoRow />}
        <CurrencyRow {...getFieldProps('currency')} isFixed={isOwner && studio.isCurrencyFixed} />
        <ChoiceRow
          {...getFieldProps('language')}
          icon={Globe}
          title={t('settings.studioLanguage')}
          message={t('settings.studioLanguageUse')}
          options={LANGUAGE_OPTIONS}
        />
        <TimeZoneRow {...getFieldProps('timeZone')} />
      </RowGroup>
      {!isOwner && (
        <AppText variant="secondary" color="textMuted">
          {t('settings.ownerEdits')}
        </AppText>
      )}
    </Section>
  )
}
