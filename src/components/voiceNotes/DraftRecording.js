import { useEffect, useEffectEvent } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '../../queries/session'
import { useTranscription } from '../../queries/voiceNotes'
import { useAdapters } from '../../services/contexts'
import { deleteLocalFile } from '../../services/localFiles'
import VoiceNoteCard from './VoiceNoteCard'

/** One of the `recordings` of an open `form`. Once transcribed, it is replaced by its text in `note`. */
export default function DraftRecording({ form, recording }) {
  const { t } = useTranslation()
  const { files } = useAdapters()
  const isOnline = useIsOnline()
  const { isSubmitting } = useFormState({ control: form.control })
  const { transcript, failureCode, retryTranscription, deleteFromServer } = useTranscription(recording)

  async function removeRecording() {
    const otherRecordings = form.getValues('recordings').filter(({ id }) => id !== recording.id)
    form.setValue('recordings', otherRecordings)
    await Promise.all([deleteLocalFile(files, recording.localName), deleteFromServer()])
  }

  const appendTranscript = useEffectEvent(() => {
    form.setValue('note', [form.getValues('note').trimEnd(), transcript].filter(Boolean).join('\n'))
    removeRecording()
  })

  useEffect(() => {
    // A save in progress hands the file to the outbox, so it must not be deleted.
    if (transcript && !isSubmitting) appendTranscript()
  }, [transcript, isSubmitting])

  return (
    <VoiceNoteCard
      voiceNote={recording}
      failureCode={failureCode}
      statusText={t(isOnline ? 'voiceNotes.transcribingDraft' : 'voiceNotes.waitingForSignal')}
      onRetry={retryTranscription}
      onDelete={removeRecording}
    />
  )
}
