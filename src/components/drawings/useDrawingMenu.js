import { useNavigation } from '@react-navigation/native'
import FileUp from 'lucide-react-native/icons/file-up'
import Pencil from 'lucide-react-native/icons/pencil'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { useDrawingDeleteItems } from './useDrawingDeleteItems'

/** Returns the `editItems` and `deleteItems` of a drawing's menu. `revision` is the one shown, if any. */
export function useDrawingMenu({ drawing, revisions, revision, project, onUpload }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const deleteItems = useDrawingDeleteItems({ drawing, revisions, revision })
  if (project.readOnlyReason) return { editItems: [], deleteItems: [] }

  const openForm = (routeName, params) => navigation.navigate(routeName, { projectId: project.id, ...params })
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
    deleteItems,
  }
}
