import { useNavigation } from '@react-navigation/native'
import Building from 'lucide-react-native/icons/building'
import Camera from 'lucide-react-native/icons/camera'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Send from 'lucide-react-native/icons/send'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useIsTablet } from '../../hooks/useIsTablet'
import { ROUTES } from '../../navigation/routeNames'
import { useRowsWithUnsentVisits } from '../../queries/overview'
import { useHasFeature } from '../../queries/session'
import Card from '../common/Card'
import Columns from '../common/Columns'
import EmptyHint from '../common/EmptyHint'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import Stats from '../common/Stats'
import OverviewRow from './OverviewRow'
import VisitStrip from './VisitStrip'

const EMPTY_ICON_BY_SECTION = {
  waitingOnClients: Send,
  unvisitedSites: CircleCheck,
  recentVisits: Camera,
  fees: Wallet,
  changedProjects: Building,
}

export default function OverviewSections({ overview }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney } = useFormat()
  const isTablet = useIsTablet()
  const hasFeeFeature = useHasFeature('fees')
  const visitRows = useRowsWithUnsentVisits(overview.recentVisits.rows)
  const showsFees = overview.fees !== null && (hasFeeFeature || overview.fees.count > 0)

  const openSection = (section) => navigation.navigate(ROUTES.overviewSection, { section })
  const getCountStat = (section) => ({
    value: overview[section].count,
    label: t(`overview.stats.${section}`),
    onPress: () => openSection(section),
  })
  const getOverdueStat = () => ({
    value: formatMoney(overview.overdueAmount),
    label: t('overview.stats.overdue'),
    color: Number(overview.overdueAmount) > 0 ? 'danger' : 'text',
    onPress: () => openSection('fees'),
  })

  function renderRows(section) {
    const rows = section === 'recentVisits' ? visitRows : overview[section].rows
    if (rows.length === 0) {
      return (
        <Card>
          <EmptyHint icon={EMPTY_ICON_BY_SECTION[section]} message={t(`overview.empty.${section}`)} />
        </Card>
      )
    }
    if (section === 'recentVisits') return <VisitStrip rows={rows} />
    return (
      <RowGroup>
        {rows.map((row) => (
          <OverviewRow key={row.id} section={section} row={row} />
        ))}
      </RowGroup>
    )
  }

  const renderSection = (section) => (
    <Section
      title={t(`overview.sections.${section}`)}
      action={
        overview[section].count > 0 && { label: t('common.seeAll'), onPress: () => openSection(section) }
      }
    >
      {renderRows(section)}
    </Section>
  )

  return (
    <>
      <Stats
        items={[
          getCountStat('waitingOnClients'),
          getCountStat('recentVisits'),
          showsFees ? getOverdueStat() : getCountStat('unvisitedSites'),
        ]}
      />
      {isTablet && renderSection('recentVisits')}
      <Columns>
        {renderSection('waitingOnClients')}
        {renderSection('unvisitedSites')}
        {!isTablet && renderSection('recentVisits')}
        {showsFees && renderSection('fees')}
        {renderSection('changedProjects')}
      </Columns>
    </>
  )
}
