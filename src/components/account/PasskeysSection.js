import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern'
import UserRoundKey from 'lucide-react-native/icons/user-round-key'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useAccountActions } from '../../queries/account'
import { useProviders } from '../../queries/auth'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import ActionRow from './ActionRow'

export default function PasskeysSection({ passkeys }) {
  const { t } = useTranslation()
  const { formatDate, getDate } = useFormat()
  const { addPasskey, removePasskey } = useAccountActions()
  const canAdd = useProviders().methods.includes('passkey')
  if (!canAdd && passkeys.length === 0) return null

  const describeUse = ({ createdAt, lastUsedAt }) =>
    t(lastUsedAt ? 'account.lastUsed' : 'account.added', {
      date: formatDate(getDate(lastUsedAt ?? createdAt)),
    })

  return (
    <Section title={t('account.passkeys')}>
      <RowGroup>
        {passkeys.map((passkey) => (
          <ActionRow
            key={passkey.id}
            icon={UserRoundKey}
            title={passkey.name || t('account.passkey')}
            subtitle={describeUse(passkey)}
            actionLabel={t('account.remove')}
            confirmation={{ title: t('account.removePasskeyTitle'), message: t('account.unlinkMessage') }}
            onAction={() => removePasskey(passkey.id)}
          />
        ))}
        {canAdd && (
          <ActionRow
            icon={FingerprintPattern}
            title={t('account.addPasskey')}
            subtitle={t('account.addPasskeyHint')}
            actionLabel={t('common.add')}
            onAction={addPasskey}
          />
        )}
      </RowGroup>
    </Section>
  )
}
