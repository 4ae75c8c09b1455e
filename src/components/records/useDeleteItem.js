import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useDetailPane } from '../../navigation/detailPane'
import { useRecordWrites } from '../../queries/recordWrites'

/**
 * Returns the menu item that asks `question`, deletes `record` through the outbox and closes its screen.
 * `message` replaces the general warning.
 */
export function useDeleteItem(resource, record, question, message) {
  const { t } = useTranslation()
  const { confirm, showError } = useFeedback()
  const { closeScreen } = useDetailPane()
  const { deleteRecord } = useRecordWrites(resource)

  async function confirmDeletion() {
    const prompt = {
      title: question,
      message: message ?? t('common.deleteMessage'),
      confirmLabel: t('common.delete'),
    }
    if (!(await confirm({ ...prompt, isDestructive: true }))) return
    closeScreen()
    await deleteRecord(record).catch(showError)
  }

  return { title: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion }
}
