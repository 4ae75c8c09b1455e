import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import Card from '../../components/common/Card'
import EmptyState from '../../components/common/EmptyState'
import RecordList from '../../components/common/RecordList'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import OverviewRow from '../../components/overview/OverviewRow'
import { useIsTablet } from '../../hooks/useIsTablet'
import { useOverviewSection } from '../../queries/overview'

export default function OverviewSectionScreen({ route }) {
  const { t } = useTranslation()
  const { section } = route.params
  const query = useOverviewSection(section)

  return (
    <Screen>
      <ScreenHeader title={t(`overview.sections.${section}`)} />
      <RecordList
        query={query}
        numColumns={useIsTablet() ? 2 : 1}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('overview.emptyTitle')}
            message={t(`overview.empty.${section}`)}
          />
        }
        renderRecord={(row) => (
          <Card isFlush>
            <OverviewRow section={section} row={row} />
          </Card>
        )}
      />
    </Screen>
  )
}
