import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useUnappliedEditWrites } from '../../queries/approvableRecords'
import AppText from '../common/AppText'
import Button from '../common/Button'
import Card from '../common/Card'
import Notice from '../common/Notice'
import Section from '../common/Section'
import PhotoGallery from '../photos/PhotoGallery'
import ButtonRow, { ROW_BUTTON } from './ButtonRow'

export function UnappliedEditNotice() {
  const { t } = useTranslation()
  return <Notice tone="danger" icon={CircleAlert} message={t('lists.approvedBeforeEdit')} />
}

/** Shows `edit` apart from the approved values: its `text`, and the photos that it adds. */
export function UnappliedEditCard({ edit, text }) {
  const { t } = useTranslation()
  return (
    <Section title={t('lists.unappliedEdit')}>
      <Card>
        <AppText selectable color="textMuted">
          {text}
        </AppText>
        <PhotoGallery photos={edit.photos.filter(({ localName }) => localName)} />
      </Card>
    </Section>
  )
}

export function UnappliedEditActions({ resource, item }) {
  const { t } = useTranslation()
  const { confirm, showError } = useFeedback()
  const { reviseWithEdit, discardEdit, isRevising } = useUnappliedEditWrites(resource, item)

  async function confirmDiscard() {
    const prompt = { title: t('sync.discardTitle'), message: t('lists.discardEditMessage') }
    if (await confirm({ ...prompt, confirmLabel: t('common.discard'), isDestructive: true }))
      await discardEdit().catch(showError)
  }

  async function confirmRevise() {
    const prompt = { title: t('approvals.reviseTitle'), message: t('approvals.reviseMessage') }
    if (await confirm({ ...prompt, confirmLabel: t('approvals.revise') }))
      await reviseWithEdit().catch(showError)
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('lists.discardEdit')}
        onPress={confirmDiscard}
        style={ROW_BUTTON}
      />
      {!item.releasedAt && (
        <Button
          label={t('lists.reviseWithEdit')}
          isLoading={isRevising}
          onPress={confirmRevise}
          style={ROW_BUTTON}
        />
      )}
    </ButtonRow>
  )
}
