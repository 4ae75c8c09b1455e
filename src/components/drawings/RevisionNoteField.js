import { useTranslation } from 'react-i18next'
import TextField from '../forms/TextField'

/** The field `note` of a revision, which the client reads beside the drawing. */
export default function RevisionNoteField({ control, label }) {
  const { t } = useTranslation()
  return (
    <TextField
      control={control}
      name="note"
      label={label ?? t('drawings.note')}
      hint={t('drawings.noteHint')}
      multiline
    />
  )
}
