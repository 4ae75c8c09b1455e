import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useAccountActions } from '../../queries/account'
import Badge from '../common/Badge'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import ActionRow from './ActionRow'

function DeviceRow({ session }) {
  const { t } = useTranslation()
  const { formatDate, getDate } = useFormat()
  const { endSession } = useAccountActions()
  const name = session.deviceName || t('account.unknownDevice')

  if (session.isCurrent) {
    return (
      <Row icon={Smartphone} title={name} badge={<Badge label={t('account.thisDevice')} tone="success" />} />
    )
  }
  return (
    <ActionRow
      icon={Smartphone}
      title={name}
      subtitle={t('account.lastUsed', { date: formatDate(getDate(session.lastUsedAt)) })}
      actionLabel={t('account.signOut')}
      confirmation={{
        title: t('account.signOutDeviceTitle', { name }),
        message: t('account.signOutDeviceMessage'),
      }}
      onAction={() => endSession(session.id)}
    />
  )
}

export default function DevicesSection({ sessions }) {
  const { t } = useTranslation()
  const sortedSessions = [...sessions].sort((first, second) => second.isCurrent - first.isCurrent)
  return (
    <Section title={t('account.devices')}>
      <RowGroup>
        {sortedSessions.map((session) => (
          <DeviceRow key={session.id} session={session} />
        ))}
      </RowGroup>
    </Section>
  )
}
