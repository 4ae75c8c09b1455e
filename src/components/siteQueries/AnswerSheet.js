import { useTranslation } from 'react-i18next'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useRecordWrites } from '../../queries/recordWrites'
import { siteQueryResource } from '../../queries/siteQueries'
import AppText from '../common/AppText'
import Sheet from '../common/Sheet'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

/** Writes or changes a query's answer. Closing the sheet keeps the typed text as a draft. */
export default function AnswerSheet({ siteQuery, onClose }) {
  const { t } = useTranslation()
  const { updateRecord } = useRecordWrites(siteQueryResource)
  const form = useDraftForm(`query-answer:${siteQuery.id}`, { answer: siteQuery.answer })
  const hasAnswer = Boolean(form.initialValues.answer)

  async function saveAnswer({ answer }) {
    if (form.hasDraft) await updateRecord(siteQuery, { answer: answer.trim() })
    form.clearDraft()
    onClose()
  }

  return (
    <Sheet title={t(hasAnswer ? 'queries.editAnswer' : 'queries.addAnswer')} onClose={onClose}>
      <AppText color="textMuted" numberOfLines={4}>
        {siteQuery.question}
      </AppText>
      <TextField
        control={form.control}
        name="answer"
        label={t('queries.answer')}
        hint={hasAnswer && t('queries.clearToReopen')}
        isRequired={!hasAnswer}
        multiline
      />
      <SubmitButton form={form} label={t('queries.saveAnswer')} onSubmit={saveAnswer} />
    </Sheet>
  )
}
