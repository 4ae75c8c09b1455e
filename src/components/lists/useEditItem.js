import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'

/** Returns the menu item that opens `record` in the form at `formRouteName`. */
export function useEditItem(formRouteName, { projectId, id }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return {
    title: t('common.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate(formRouteName, { projectId, id }),
  }
}
