import { useNavigation } from '@react-navigation/native'
import FileCheck from 'lucide-react-native/icons/file-check'
import FileText from 'lucide-react-native/icons/file-text'
import MapPin from 'lucide-react-native/icons/map-pin'
import Pencil from 'lucide-react-native/icons/pencil'
import Link from 'lucide-react-native/icons/link'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { useCanSetPin } from '../../queries/projects'
import ClientLinkSheet from './ClientLinkSheet'

/** Returns the hub's actions as menu items, and the `sheets` that they open. */
export function useProjectActions(project) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const canSetPin = useCanSetPin(project)
  const [sheetName, setSheetName] = useState(null)
  const projectId = project.id
  const hasPin = project.pinLat !== null

  const openRoute = (name, params) => navigation.navigate(name, { projectId, ...params })
  const closeSheet = () => setSheetName(null)

  const shareLink = { title: t('clientLink.share'), icon: Link, onPress: () => setSheetName('link') }
  const openPin = (canSetPin || hasPin) && {
    title: t(hasPin ? 'sitePin.title' : 'sitePin.set'),
    icon: MapPin,
    onPress: () => openRoute(ROUTES.sitePin),
  }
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
  ]
  const sheets = sheetName === 'link' && <ClientLinkSheet project={project} onClose={closeSheet} />

  return { shareLink, openPin, menuItems, sheets }
}
