import CircleUserRound from 'lucide-react-native/icons/circle-user-round'
import Gem from 'lucide-react-native/icons/gem'
import PanelRight from 'lucide-react-native/icons/panel-right'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import Badge from '../../components/common/Badge'
import EmptyState from '../../components/common/EmptyState'
import RowGroup from '../../components/common/RowGroup'
import Screen from '../../components/common/Screen'
import ScrollContent from '../../components/common/ScrollContent'
import SplitView from '../../components/common/SplitView'
import TabHeader from '../../components/common/TabHeader'
import ReadOnlyNotice from '../../components/records/ReadOnlyNotice'
import PageRow from '../../components/studio/PageRow'
import StudioProfile from '../../components/studio/StudioProfile'
import SyncRow from '../../components/studio/SyncRow'
import { ROUTES } from '../../navigation/routeNames'
import { useMembers } from '../../queries/members'
import { useProjects } from '../../queries/projects'
import { useIsOwner, useMe } from '../../queries/session'
import { useMemberServices } from '../../services/contexts'
import { joinWithDots } from '../../utils/text'
import AccountScreen from '../account/AccountScreen'
import PlansScreen from '../plans/PlansScreen'
import SyncScreen from '../sync/SyncScreen'
import TeamScreen from '../team/TeamScreen'
import SettingsScreen from './SettingsScreen'

const SCREEN_BY_ROUTE_NAME = {
  [ROUTES.account]: AccountScreen,
  [ROUTES.plans]: PlansScreen,
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.sync]: SyncScreen,
  [ROUTES.team]: TeamScreen,
}
const INITIAL_PAGE = { name: ROUTES.settings, params: { id: ROUTES.settings } }

const countByStatus = (records, status) => records?.filter((record) => record.status === status).length

export default function StudioScreen() {
  const { t } = useTranslation()
  const { queryClient } = useMemberServices()
  const { user, plan, isReadOnly } = useMe()
  const isOwner = useIsOwner()
  const projects = useProjects().data
  const members = useMembers().data
  const inviteCount = countByStatus(members, 'invited')

  const counts = [
    { label: t('studio.activeProjects'), value: countByStatus(projects, 'active') },
    { label: t('studio.archivedProjects'), value: countByStatus(projects, 'archived') },
    isOwner && { label: t('studio.people'), value: countByStatus(members, 'active') },
  ]
    .filter(Boolean)
    .map(({ label, value = '–' }) => ({ label, value }))

  return (
    <Screen>
      <TabHeader title={t('navigation.studio')} />
      <SplitView
        screenByRouteName={SCREEN_BY_ROUTE_NAME}
        initialSelection={INITIAL_PAGE}
        placeholder={
          <EmptyState
            icon={PanelRight}
            tone="textMuted"
            title={t('studio.chooseTitle')}
            message={t('studio.choose')}
          />
        }
      >
        <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
          {isReadOnly && <ReadOnlyNotice project={{ readOnlyReason: 'member_over_limit' }} />}
          <StudioProfile counts={counts} />
          <RowGroup>
            {isOwner && (
              <PageRow
                icon={Users}
                title={t('team.title')}
                subtitle={joinWithDots(
                  t('studio.teamUse'),
                  inviteCount > 0 && t('studio.inviteCount', { count: inviteCount }),
                )}
                routeName={ROUTES.team}
              />
            )}
            <PageRow
              icon={Gem}
              title={t('plans.title')}
              subtitle={t(isOwner ? 'studio.planUse' : 'studio.planOfOwner')}
              trailing={<Badge tone="accentText" label={t(`plans.names.${plan.name}`)} />}
              routeName={ROUTES.plans}
            />
          </RowGroup>
          <RowGroup>
            <SyncRow />
            <PageRow
              icon={CircleUserRound}
              title={t('settings.account')}
              subtitle={user.email}
              routeName={ROUTES.account}
            />
            <PageRow
              icon={Settings}
              title={t('settings.title')}
              subtitle={t('studio.settingsUse')}
              routeName={ROUTES.settings}
            />
          </RowGroup>
        </ScrollContent>
      </SplitView>
    </Screen>
  )
}
