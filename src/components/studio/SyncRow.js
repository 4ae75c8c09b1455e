import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { useOutboxState } from '../../queries/records'
import Badge from '../common/Badge'
import PageRow from './PageRow'

/** Opens the Sync screen, and counts the unsent changes. */
export default function SyncRow() {
  const { t } = useTranslation()
  const { count, hasFailure } = useOutboxState(({ operations }) => ({
    count: operations.length,
    hasFailure: operations.some(({ failure }) => failure),
  }))
  const badge = <Badge tone={hasFailure ? 'danger' : 'warning'} label={t('studio.unsentCount', { count })} />

  return (
    <PageRow
      icon={RefreshCw}
      title={t('sync.title')}
      subtitle={t(count > 0 ? 'studio.savedOnPhone' : 'sync.emptyTitle')}
      badge={count > 0 ? badge : undefined}
      routeName={ROUTES.sync}
    />
  )
}
