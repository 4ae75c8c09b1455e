import { useNavigation } from '@react-navigation/native'
import FileUp from 'lucide-react-native/icons/file-up'
import Pencil from 'lucide-react-native/icons/pencil'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { ROUTES } from '../../navigation/routeNames'
import { useDecisions } from '../../queries/decisions'
import { drawingResource, useDrawingWrites } from '../../queries/drawings'
import { usePinComments } from '../../queries/pinComments'
import { useRevisionWrites } from '../../queries/revisions'
import { describeDeletion } from '../approvals/describeDeletion'
import { selectClientPhotos } from '../lists/itemPhotos'
import { getRevisionName } from './describeRevision'

/** Returns the `editItems` and `deleteItems` of a drawing's menu. `revision` is the one shown, if any. */
export function useDrawingMenu({ drawing, revisions, revision, project, onUpload }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirm, showError } = useFeedback()
  const drawingWrites = useDrawingWrites()
  const revisionWrites = useRevisionWrites()
  const decisions = useDecisions(project.id).data ?? []
  const comments = usePinComments(project.id).data ?? []
  if (project.readOnlyReason) return { editItems: [], deleteItems: [] }

  const openForm = (routeName, params) => navigation.navigate(routeName, { projectId: project.id, ...params })
  const isDecided = ({ id }) => decisions.some(({ itemId }) => itemId === id)

  function describeLoss(affectedRevisions) {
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
        message: describeLoss(affectedRevisions),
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

  const isNoteEditable = revision && !['approved', 'superseded'].includes(revision.approvalStatus)
  return {
    editItems: [
      { title: t('drawings.uploadRevision'), icon: FileUp, onPress: onUpload },
      {
        title: t('drawings.rename'),
        icon: Pencil,
        onPress: () => openForm(ROUTES.drawingForm, { id: drawing.id }),
      },
      isNoteEditable && {
        title: t('drawings.editNote'),
        icon: StickyNote,
        onPress: () => openForm(ROUTES.revisionForm, { id: revision.id }),
      },
    ],
    deleteItems: [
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
    ],
  }
}
