import { useTranslation } from 'react-i18next'
import { useDocumentFormat } from '../../hooks/useDocumentFormat'
import { listEvidenceFacts } from '../../utils/decisionFacts'
import AppText from '../common/AppText'
import Section from '../common/Section'
import FactList from './FactList'

/** The version, server times and file hashes of `decision`, and how far its name can be trusted. */
export default function DecisionEvidence({ decision }) {
  const { t } = useTranslation()
  const format = useDocumentFormat()
  const { recordedByName } = decision

  return (
    <Section title={t('approvals.evidenceTitle')}>
      <FactList facts={listEvidenceFacts(format, decision)} />
      <AppText variant="secondary" color="textMuted">
        {recordedByName
          ? t('approvals.enteredNote', { name: recordedByName })
          : t('approvals.selfDeclaredNote')}{' '}
        {t('approvals.permanentNote')}
      </AppText>
    </Section>
  )
}
