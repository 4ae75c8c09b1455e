import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import TabHeader from '../../components/common/TabHeader'

export default function OverviewScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <TabHeader title={t('navigation.overview')} />
    </Screen>
  )
}
