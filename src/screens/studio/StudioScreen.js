import CircleUserRound from 'lucide-react-native/icons/circle-user-round'
import Gem from 'lucide-react-native/icons/gem'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import Badge from '../../components/common/Badge'
import Columns from '../../components/common/Columns'
import Row from '../../components/common/Row'
import RowGroup from '../../components/common/RowGroup'
import Screen from '../../components/common/Screen'
import ScrollContent from '../../components/common/ScrollContent'
import TabHeader from '../../components/common/TabHeader'
import ReadOnlyNotice from '../../components/records/ReadOnlyNotice'
import StudioProfile from '../../components/studio/StudioProfile'
import SyncRow from '../../components/studio/SyncRow'
import { ROUTES } from '../../navigation/routeNames'
import { useMembers } from '../../queries/members'
import { useProjects } from '../../queries/projects'
import { useIsOwner, useMe } from '../../queries/session'
import { useMemberServices } from '../../services/contexts'
import { joinWithDots } from '../../utils/text'

const countByStatus = (records, status) => records?.filter((record) => record.status === status).length

export default function StudioScreen({ navigation }) {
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

  const rows = (
    <>
      <RowGroup>
        {isOwner && (
          <Row
            icon={Users}
            title={t('team.title')}
            subtitle={joinWithDots(
              t('studio.teamUse'),
              inviteCount > 0 && t('studio.inviteCount', { count: inviteCount }),
            )}
            onPress={() => navigation.navigate(ROUTES.team)}
          />
        )}
        <Row
          icon={Gem}
          title={t('plans.title')}
          subtitle={t(isOwner ? 'studio.planUse' : 'studio.planOfOwner')}
          trailing={<Badge tone="accentText" label={t(`plans.names.${plan.name}`)} />}
          onPress={() => navigation.navigate(ROUTES.plans)}
        />
      </RowGroup>
      <RowGroup>
        <SyncRow />
        <Row
          icon={CircleUserRound}
          title={t('settings.account')}
          subtitle={user.email}
          onPress={() => navigation.navigate(ROUTES.account)}
        />
        <Row
          icon={Settings}
          title={t('settings.title')}
          subtitle={t('studio.settingsUse')}
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </RowGroup>
    </>
  )

  return (
    <Screen>
      <TabHeader title={t('navigation.studio')} />
      <ScrollContent isFullWidth onRefresh={() => queryClient.invalidateQueries()}>
        {isReadOnly && <ReadOnlyNotice project={{ readOnlyReason: 'member_over_limit' }} />}
        <Columns>
          <StudioProfile counts={counts} />
          {rows}
        </Columns>
      </ScrollContent>
    </Screen>
  )
}
