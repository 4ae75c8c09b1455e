import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import TabHeader from '../../components/common/TabHeader'

export default function StudioScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <TabHeader title={t('navigation.studio')} />
    </Screen>
  )
}
