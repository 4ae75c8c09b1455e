import KeyRound from 'lucide-react-native/icons/key-round'
import Link from 'lucide-react-native/icons/link'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccountActions } from '../../queries/account'
import { useProviders } from '../../queries/auth'
import { useIsOnline } from '../../queries/session'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import ActionRow from './ActionRow'
import PasswordSheet from './PasswordSheet'

const NAME_BY_PROVIDER = { apple: 'Apple', google: 'Google' }

function ProviderRow({ provider, identity }) {
  const { t } = useTranslation()
  const { linkProvider, unlinkProvider } = useAccountActions()
  const name = NAME_BY_PROVIDER[provider]

  if (!identity) {
    return (
      <ActionRow
        icon={Link}
        title={name}
        subtitle={t('account.notLinked')}
        actionLabel={t('account.link')}
        onAction={() => linkProvider(provider)}
      />
    )
  }
  return (
    <ActionRow
      icon={Link}
      title={name}
      subtitle={identity.email || t('account.linked')}
      actionLabel={t('account.unlink')}
      confirmation={{ title: t('account.unlinkTitle', { name }), message: t('account.unlinkMessage') }}
      onAction={() => unlinkProvider(identity.id)}
    />
  )
}

/** The password, and each provider that is linked or that this phone can link. */
export default function SignInMethodsSection({ hasPassword, identities }) {
  const { t } = useTranslation()
  const { methods } = useProviders()
  const isOnline = useIsOnline()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const passwordTitle = t(hasPassword ? 'account.changePassword' : 'account.setPassword')
  const findIdentity = (provider) => identities.find((identity) => identity.provider === provider)
  const providers = Object.keys(NAME_BY_PROVIDER).filter(
    (provider) => methods.includes(provider) || findIdentity(provider),
  )

  return (
    <Section title={t('account.signInMethods')}>
      <RowGroup>
        <Row
          icon={KeyRound}
          title={passwordTitle}
          disabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
        {providers.map((provider) => (
          <ProviderRow key={provider} provider={provider} identity={findIdentity(provider)} />
        ))}
      </RowGroup>
      {isSheetOpen && (
        <PasswordSheet
          title={passwordTitle}
          hasPassword={hasPassword}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  )
}
