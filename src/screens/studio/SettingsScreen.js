import { useFocusEffect, useNavigation } from '@react-navigation/native'
import CircleUserRound from 'lucide-react-native/icons/circle-user-round'
import Compass from 'lucide-react-native/icons/compass'
import Gem from 'lucide-react-native/icons/gem'
import LogOut from 'lucide-react-native/icons/log-out'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useSignOut } from '../../components/account/useSignOut'
import Button from '../../components/common/Button'
import Row from '../../components/common/Row'
import RowGroup from '../../components/common/RowGroup'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import Section from '../../components/common/Section'
import PageRow from '../../components/studio/PageRow'
import PhoneSettings from '../../components/studio/PhoneSettings'
import StudioSettings from '../../components/studio/StudioSettings'
import { ROUTES } from '../../navigation/routeNames'
import { useIsOwner, useMe } from '../../queries/session'
import { useStudioRefresh } from '../../queries/studio'

export default function SettingsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { user, plan } = useMe()
  const isOwner = useIsOwner()
  const signOut = useSignOut()
  const refreshStudio = useStudioRefresh()

  // A payment fixes the currency without a live update of the studio.
  useFocusEffect(
    useCallback(() => {
      refreshStudio()
    }, [refreshStudio]),
  )

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent onRefresh={refreshStudio}>
        <StudioSettings />
        <PhoneSettings />
        <Section title={t('settings.more')}>
          <RowGroup>
            <PageRow
              icon={CircleUserRound}
              title={t('settings.account')}
              subtitle={user.email}
              routeName={ROUTES.account}
            />
            {isOwner && (
              <PageRow
                icon={Gem}
                title={t('plans.title')}
                subtitle={t(`plans.names.${plan.name}`)}
                routeName={ROUTES.plans}
              />
            )}
            <Row icon={Compass} title={t('settings.tour')} onPress={() => navigation.navigate(ROUTES.tour)} />
          </RowGroup>
        </Section>
        <Button variant="danger" icon={LogOut} label={t('account.signOut')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  )
}
