import { useTranslation } from 'react-i18next'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useIsHidingUnsent, useVisitWrites } from '../../queries/visits'
import { useVoiceNoteWrites } from '../../queries/voiceNotes'
import ReadOnlyNotice from '../records/ReadOnlyNotice'
import VisitForm from './VisitForm'

export default function EditVisitForm({ visit, project }) {
  const { t } = useTranslation()
  const { updateRecord } = useVisitWrites()
  const { planVoiceNotes } = useVoiceNoteWrites()
  const isHidingUnsent = useIsHidingUnsent(visit)
  const { projectId, date, note, showToClient, photos } = visit
  const form = useDraftForm(`visit:${visit.id}`, {
    projectId,
    date,
    note,
    showToClient,
    photos,
    recordings: [],
  })

  async function saveChanges() {
    const {
      changes: { recordings = [], ...fieldChanges },
      photoChanges,
    } = form.getChanges()
    const childOperations = planVoiceNotes(visit, recordings)
    await updateRecord(visit, fieldChanges, { ...photoChanges, childOperations })
  }

  return (
    <VisitForm
      form={form}
      title={t('visits.edit')}
      subtitle={project.name}
      isDateFixed={visit.verified}
      isHidingUnsent={isHidingUnsent}
      dateHint={visit.verified && t('errors.verified_date_fixed')}
      onSave={saveChanges}
    >
      <ReadOnlyNotice project={project} />
    </VisitForm>
  )
}
