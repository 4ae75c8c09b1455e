import { useNavigation } from '@react-navigation/native'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useRecordWrites } from '../../queries/recordWrites'

const trimText = (value) => (typeof value === 'string' ? value.trim() : value)

/**
 * Returns the draft form that creates a record of `resource`, or edits `record`, and its two ways to save.
 * `parsers` maps a field's name to the function that converts its text to the API's value.
 */
export function useItemForm(resource, { project, record, defaultValues, parsers = {} }) {
  const navigation = useNavigation()
  const { createRecord, updateRecord } = useRecordWrites(resource)
  const form = useDraftForm(`${resource.name}:${project.id}:${record?.id ?? 'new'}`, defaultValues)

  const parseValues = (values) =>
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, (parsers[name] ?? trimText)(value)]),
    )

  /** Queues the write, then resets the form to `nextValues`. */
  async function saveItem(nextValues) {
    if (record) {
      const { changes, photoChanges } = form.getChanges()
      await updateRecord(record, parseValues(changes), photoChanges)
    } else {
      const { photos, ...values } = form.getValues()
      const id = await form.reserveRecordId()
      await createRecord({ id, projectId: project.id, ...parseValues(values) }, { photos })
    }
    form.clearDraft(nextValues)
  }

  async function saveAndClose() {
    await saveItem()
    navigation.goBack()
  }

  return { form, saveItem, saveAndClose }
}
