import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useMe } from '../../queries/session'
import AppText from '../common/AppText'
import Section from '../common/Section'
import FactList from './FactList'

/** The version, server times and file hashes of `decision`, and how far its name can be trusted. */
export default function DecisionEvidence({ decision }) {
  const { t } = useTranslation()
  const { formatTimestamp } = useFormat()
  const { timeZone } = useMe().studio
  const { itemVersion, sentAt, createdAt, recordedByName, snapshot } = decision
  const formatServerTime = (time) => time && `${formatTimestamp(time, { year: 'numeric' })} (${timeZone})`

  const facts = [
    { label: t('approvals.version'), value: String(itemVersion) },
    { label: t('approvals.sentAt'), value: formatServerTime(sentAt) },
    {
      label: t(recordedByName ? 'approvals.enteredAt' : 'approvals.decidedAt'),
      value: formatServerTime(createdAt),
    },
    { label: t('approvals.fileHash'), value: snapshot.fileSha256, isHash: true },
    ...(snapshot.photos ?? []).map(({ sha256 }, index) => ({
      label: t('approvals.photoHash', { number: index + 1 }),
      value: sha256,
      isHash: true,
    })),
  ]

  return (
    <Section title={t('approvals.evidenceTitle')}>
      <FactList facts={facts} />
      <AppText variant="secondary" color="textMuted">
        {recordedByName
          ? t('approvals.enteredNote', { name: recordedByName })
          : t('approvals.selfDeclaredNote')}{' '}
        {t('approvals.permanentNote')}
      </AppText>
    </Section>
  )
}
