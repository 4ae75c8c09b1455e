import { useTranslation } from 'react-i18next'
import { useIsOnline } from '../../queries/session'
import { useVoiceNoteWrites, useVoiceNotes } from '../../queries/voiceNotes'
import { useMemberServices } from '../../services/contexts'
import VoiceNoteCard from './VoiceNoteCard'

/** The voice notes of a saved `visit`, unsent ones included. */
export default function VisitVoiceNotes({ visit, canEdit }) {
  const { t } = useTranslation()
  const { outbox } = useMemberServices()
  const { retryVoiceNote, deleteVoiceNote } = useVoiceNoteWrites()
  const isOnline = useIsOnline()

  return useVoiceNotes(visit).map((voiceNote) => {
    const failedOperation = voiceNote.sync?.failedOperation
    const retryFailure = () =>
      failedOperation ? outbox.retry([failedOperation]) : retryVoiceNote(visit, voiceNote)
    return (
      <VoiceNoteCard
        key={voiceNote.id}
        voiceNote={voiceNote}
        failureCode={
          failedOperation?.failure.code ?? (voiceNote.status === 'failed' && voiceNote.failureCode)
        }
        statusText={t(
          voiceNote.sync && !isOnline ? 'voiceNotes.waitingForSignal' : 'voiceNotes.transcribing',
        )}
        onRetry={canEdit && retryFailure}
        onDelete={canEdit && (() => deleteVoiceNote(visit, voiceNote))}
      />
    )
  })
}
