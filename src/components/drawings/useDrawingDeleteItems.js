import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useDecisions } from '../../queries/decisions'
import { drawingResource, useDrawingWrites } from '../../queries/drawings'
import { usePinComments } from '../../queries/pinComments'
import { useRevisionWrites } from '../../queries/revisions'
import { describeDeletion } from '../approvals/describeDeletion'
import { selectClientPhotos } from '../lists/itemPhotos'
import { getRevisionName } from './describeRevision'

/** Returns the menu items that delete the shown `revision`, if any, and `drawing`. A decision rules each out. */
export function useDrawingDeleteItems({ drawing, revisions, revision }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirm, showError } = useFeedback()
  const drawingWrites = useDrawingWrites()
  const revisionWrites = useRevisionWrites()
  const decisions = useDecisions(drawing.projectId).data ?? []
  const comments = usePinComments(drawing.projectId).data ?? []
  const isDecided = ({ id }) => decisions.some(({ itemId }) => itemId === id)

  function describeDeletedRecords(affectedRevisions) {
    const revisionIds = affectedRevisions.map(({ id }) => id)
    const affectedComments = comments.filter(({ revisionId }) => revisionIds.includes(revisionId))
    return describeDeletion(t, {
      revisions: revisionIds.length > 1 ? revisionIds.length : 0,
      comments: affectedComments.length,
      clientPhotos: [...affectedRevisions, ...affectedComments].flatMap(selectClientPhotos).length,
    })
  }

  function createDeleteItem({ title, name, affectedRevisions, deleteItem }) {
    if (affectedRevisions.some(isDecided)) return null

    async function confirmDeletion() {
      const isConfirmed = await confirm({
        title: t('drawings.deleteTitle', { name }),
        message: describeDeletedRecords(affectedRevisions),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
      if (isConfirmed) await deleteItem().catch(showError)
    }
    return { title, icon: Trash, isDestructive: true, onPress: confirmDeletion }
  }

  async function deleteDrawing() {
    navigation.goBack()
    // A refused upload would otherwise stay in the outbox without its drawing.
    for (const each of revisions.filter(({ sync }) => sync?.isNew)) await revisionWrites.deleteRecord(each)
    await drawingWrites.deleteRecord(drawing)
  }

  return [
    revision &&
      createDeleteItem({
        title: t('drawings.deleteRevision'),
        name: getRevisionName(t, revision),
        affectedRevisions: [revision],
        deleteItem: () => revisionWrites.deleteRecord(revision),
      }),
    createDeleteItem({
      title: t('drawings.deleteDrawing'),
      name: drawingResource.getTitle(drawing),
      affectedRevisions: revisions,
      deleteItem: deleteDrawing,
    }),
  ]
}
