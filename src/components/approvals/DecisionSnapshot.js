import { useTranslation } from 'react-i18next'
import { useDocumentFormat } from '../../hooks/useDocumentFormat'
import { listSnapshotFacts } from '../../utils/decisionFacts'
import Section from '../common/Section'
import PhotoGallery from '../photos/PhotoGallery'
import DecidedDrawing from './DecidedDrawing'
import FactList from './FactList'

/** What the client was shown when they made `decision`, regardless of later changes to the item. */
export default function DecisionSnapshot({ decision }) {
  const { t } = useTranslation()
  const format = useDocumentFormat()

  return (
    <Section title={t('approvals.snapshotTitle')}>
      {decision.itemType === 'revision' && <DecidedDrawing decision={decision} />}
      <PhotoGallery photos={decision.photos.map((photo) => ({ ...photo, status: 'ready' }))} />
      <FactList facts={listSnapshotFacts(format, decision)} />
    </Section>
  )
}
