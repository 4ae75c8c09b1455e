import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import SyncBadge from '../sync/SyncBadge'
import ItemRow from './ItemRow'

const LONG_WAIT_DAYS = 7
const NOTABLE_WAIT_DAYS = 3

const describeAge = (t, { ageDays }) =>
  ageDays > 0 ? t('common.dayCount', { count: ageDays }) : t('common.today')

function getWaitTone(ageDays) {
  if (ageDays >= LONG_WAIT_DAYS) return 'danger'
  return ageDays >= NOTABLE_WAIT_DAYS ? 'warning' : 'textMuted'
}

function describeDueDate(t, { ageDays, isOverdue }) {
  if (isOverdue) return t('overview.overdueDays', { count: ageDays })
  return ageDays === 0 ? t('overview.dueToday') : t('overview.dueInDays', { count: -ageDays })
}

const DESCRIBE_BY_SECTION = {
  waitingOnClients: (row, t) => ({
    title:
      row.type === 'extra_work' || row.type === 'stage'
        ? joinWithDots(t(`overview.types.${row.type}`), row.title)
        : row.title,
    subtitle: row.projectName,
    badge: { label: describeAge(t, row), tone: getWaitTone(row.ageDays) },
  }),
  unvisitedSites: (row, t, { formatDate }) => ({
    title: row.projectName,
    subtitle: row.date ? t('overview.lastVisit', { date: formatDate(row.date) }) : t('overview.neverVisited'),
    badge:
      row.ageDays > 0 ? { label: describeAge(t, row), tone: 'warning' } : { label: t('overview.newSite') },
  }),
  recentVisits: (row, t) => ({
    title: row.projectName,
    subtitle: (
      <>
        {row.verified && (
          <AppText variant="secondary" color="success">{`${t('overview.verified')}\n`}</AppText>
        )}
        {row.title || t('overview.siteVisit')}
      </>
    ),
    badge: { label: describeAge(t, row) },
  }),
  fees: (row, t, { formatMoney }) => ({
    title: joinWithDots(formatMoney(row.balance), row.title),
    subtitle: row.projectName,
    badge: { label: describeDueDate(t, row), tone: row.isOverdue ? 'danger' : 'textMuted' },
  }),
  changedProjects: (row, t, { formatDate }) => ({
    title: row.projectName,
    subtitle: t('overview.changedOn', { date: formatDate(row.date) }),
    badge: { label: describeAge(t, row) },
  }),
}

export default function OverviewRow({ section, row }) {
  const { t } = useTranslation()
  const { title, subtitle, badge } = DESCRIBE_BY_SECTION[section](row, t, useFormat())
  return (
    <ItemRow
      item={row}
      title={title}
      subtitle={subtitle}
      badge={
        <SyncBadge record={row}>
          <Badge {...badge} />
        </SyncBadge>
      }
    />
  )
}
