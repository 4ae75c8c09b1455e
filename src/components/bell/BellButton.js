import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { useUnreadCount } from '../../queries/events'
import IconButton from '../common/IconButton'

export default function BellButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useUnreadCount()

  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('bell.titleWithUnread', { count }) : t('bell.title')}
      badgeCount={count}
      onPress={() => navigation.navigate(ROUTES.bell)}
    />
  )
}
