import { useTranslation } from 'react-i18next'
import { useDraftForm } from '../../hooks/useDraftForm'
import { usePinCommentWrites } from '../../queries/pinComments'
import SubmitButton from '../forms/SubmitButton'
import Sheet from '../common/Sheet'
import TextField from '../forms/TextField'

/** Writes the studio's answer to `comment`, through the outbox. Closing the sheet keeps the draft. */
export default function AnswerSheet({ comment, onClose }) {
  const { t } = useTranslation()
  const { updateRecord } = usePinCommentWrites()
  const form = useDraftForm(`pin-comments:${comment.id}`, { answer: comment.answer })

  async function saveAnswer({ answer }) {
    await updateRecord(comment, { answer: answer.trim() })
    form.clearDraft()
    onClose()
  }

  return (
    <Sheet
      title={t('drawings.answerComment', { number: comment.number })}
      message={comment.text}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="answer"
        label={t('drawings.answer')}
        hint={t('drawings.answerHint')}
        isRequired={!comment.answer}
        multiline
      />
      <SubmitButton form={form} label={t('drawings.saveAnswer')} onSubmit={saveAnswer} />
    </Sheet>
  )
}
