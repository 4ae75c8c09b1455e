import { useNavigation } from '@react-navigation/native'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import EmptyState from '../../components/common/EmptyState'
import Footer from '../../components/common/Footer'
import QueryFallback from '../../components/common/QueryFallback'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import ConnectionNotice from '../../components/common/ConnectionNotice'
import OwnerOnly from '../../components/studio/OwnerOnly'
import InviteSheet from '../../components/team/InviteSheet'
import MemberSection from '../../components/team/MemberSection'
import SeatCard from '../../components/team/SeatCard'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { ROUTES } from '../../navigation/routeNames'
import { usePlanTable } from '../../queries/billing'
import { useMembers } from '../../queries/members'
import { useHasFeature, useMe } from '../../queries/session'

function TeamContent() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { studio, plan } = useMe()
  const { showUpgradePrompt } = useUpgradePrompt()
  const hasTeammates = useHasFeature('teammates')
  const query = useMembers()
  const planQuery = usePlanTable()
  const [isInviting, setIsInviting] = useState(false)
  const members = query.data ?? []
  const teammateCount = planQuery.data?.usage.teammateCount

  function startInvite() {
    if (teammateCount >= plan.teammateLimit) showUpgradePrompt('teammate_limit_reached')
    else setIsInviting(true)
  }

  return (
    <Screen>
      <ScreenHeader title={t('team.title')} subtitle={studio.name} />
      <ScrollContent onRefresh={() => Promise.all([query.refetch(), planQuery.refetch()])}>
        <ConnectionNotice message={t('team.offline')} />
        {!query.data && <QueryFallback query={query} />}
        {members.length > 1 && teammateCount !== undefined && <SeatCard teammateCount={teammateCount} />}
        <MemberSection title={t('team.members')} members={members.filter(({ invite }) => !invite)} />
        <MemberSection title={t('team.invites')} members={members.filter(({ invite }) => invite)} />
        {members.length === 1 && (
          <EmptyState
            icon={Users}
            title={t('team.emptyTitle')}
            message={t(hasTeammates ? 'team.access' : 'errors.plan_lacks_teammates')}
          />
        )}
      </ScrollContent>
      <Footer>
        {hasTeammates ? (
          <Button icon={UserPlus} label={t('team.invite')} onPress={startInvite} />
        ) : (
          <Button
            label={t('common.seePlans')}
            onPress={() => navigation.navigate(ROUTES.plans, { feature: 'teammates' })}
          />
        )}
      </Footer>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  )
}

export default function TeamScreen() {
  const { t } = useTranslation()
  return (
    <OwnerOnly title={t('team.title')} message={t('team.ownerOnly')}>
      <TeamContent />
    </OwnerOnly>
  )
}
