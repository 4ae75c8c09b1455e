import { useTranslation } from 'react-i18next'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useFeedback } from '../../hooks/useFeedback'
import { useTodoWrites } from '../../queries/todos'
import Button from '../common/Button'
import Sheet from '../common/Sheet'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

const MAX_TODO_LENGTH = 500

/** Edits `todo`, or without it adds one to `stage`. */
export default function TodoSheet({ stage, todo, onClose }) {
  const { t } = useTranslation()
  const { confirm, showError } = useFeedback()
  const { createTodo, updateRecord, deleteRecord } = useTodoWrites()
  const form = useDraftForm(`todo:${todo?.id ?? `new:${stage.id}`}`, { text: todo?.text ?? '' })

  async function saveTodo({ text }) {
    if (todo) await updateRecord(todo, form.getChanges().changes)
    else await createTodo(stage, { id: await form.reserveRecordId(), text: text.trim() })
    form.clearDraft()
    onClose()
  }

  async function confirmDeletion() {
    onClose()
    const prompt = { title: t('todos.deleteTitle'), message: todo.text, confirmLabel: t('common.delete') }
    if (await confirm({ ...prompt, isDestructive: true })) await deleteRecord(todo).catch(showError)
  }

  return (
    <Sheet title={t(todo ? 'todos.edit' : 'todos.new')} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label={t('todos.text')}
        placeholder={t('todos.placeholder')}
        hint={t('todos.hint')}
        maxLength={MAX_TODO_LENGTH}
        isRequired
        multiline
      />
      <SubmitButton form={form} label={t('todos.save')} onSubmit={saveTodo} />
      {todo && <Button label={t('common.delete')} variant="danger" onPress={confirmDeletion} />}
    </Sheet>
  )
}
