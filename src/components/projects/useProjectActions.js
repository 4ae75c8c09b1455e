import { useNavigation } from '@react-navigation/native'
import Download from 'lucide-react-native/icons/download'
import FileCheck from 'lucide-react-native/icons/file-check'
import FileText from 'lucide-react-native/icons/file-text'
import Link from 'lucide-react-native/icons/link'
import MapPin from 'lucide-react-native/icons/map-pin'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { useCanSetPin } from '../../queries/projects'
import { useIsOwner } from '../../queries/session'
import ClientLinkSheet from './ClientLinkSheet'
import DeleteProjectSheet from './DeleteProjectSheet'
import { useArchiveItem } from './useArchiveItem'

/** Returns the hub's actions as menu items, and the `sheets` that they open. */
export function useProjectActions(project) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const archiveItem = useArchiveItem(project)
  const canSetPin = useCanSetPin(project)
  const [sheetName, setSheetName] = useState(null)
  const projectId = project.id
  const hasPin = project.pinLat !== null

  const openRoute = (name, params) => navigation.navigate(name, { projectId, ...params })
  const openExport = () => openRoute(ROUTES.projectExport)
  const closeSheet = () => setSheetName(null)

  const shareLink = { title: t('clientLink.share'), icon: Link, onPress: () => setSheetName('link') }
  const openPin = (canSetPin || hasPin) && {
    title: t(canSetPin ? 'sitePin.set' : 'sitePin.title'),
    icon: MapPin,
    onPress: () => openRoute(ROUTES.sitePin),
  }
  const ownerItems = [
    { title: t('projectExport.title'), icon: Download, onPress: openExport },
    archiveItem,
    { title: t('projects.delete'), icon: Trash, isDestructive: true, onPress: () => setSheetName('delete') },
  ].map((item) => (project.sync?.isNew ? { ...item, subtitle: t('hub.afterUpload'), disabled: true } : item))
  const menuItems = [
    !project.readOnlyReason && {
      title: t('projects.edit'),
      icon: Pencil,
      onPress: () => openRoute(ROUTES.projectForm, { id: projectId }),
    },
    {
      title: t('hub.projectReport'),
      icon: FileText,
      onPress: () => openRoute(ROUTES.report, { type: 'project' }),
    },
    {
      title: t('hub.approvalRecord'),
      icon: FileCheck,
      onPress: () => openRoute(ROUTES.report, { type: 'approvalRecord' }),
    },
    ...(isOwner ? ownerItems : []),
  ]
  const sheets = (
    <>
      {sheetName === 'link' && <ClientLinkSheet project={project} onClose={closeSheet} />}
      {sheetName === 'delete' && (
        <DeleteProjectSheet project={project} onExport={openExport} onClose={closeSheet} />
      )}
    </>
  )

  return { shareLink, openPin, menuItems, sheets }
}
