import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import DeleteAccountSheet from '../../components/account/DeleteAccountSheet'
import DevicesSection from '../../components/account/DevicesSection'
import PasskeysSection from '../../components/account/PasskeysSection'
import SignInMethodsSection from '../../components/account/SignInMethodsSection'
import { useSignOut } from '../../components/account/useSignOut'
import IconTile from '../../components/common/IconTile'
import QueryFallback from '../../components/common/QueryFallback'
import Row from '../../components/common/Row'
import RowGroup from '../../components/common/RowGroup'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import ConnectionNotice from '../../components/common/ConnectionNotice'
import { spacing } from '../../constants/spacing'
import { useSessions, useSignInMethods } from '../../queries/account'
import { useIsOnline, useMe } from '../../queries/session'

export default function AccountScreen() {
  const { t } = useTranslation()
  const { user } = useMe()
  const isOnline = useIsOnline()
  const methods = useSignInMethods()
  const sessions = useSessions()
  const signOut = useSignOut()
  const [isDeleting, setIsDeleting] = useState(false)
  const refetch = () => Promise.all([methods.refetch(), sessions.refetch()])
  const emptyQuery = [methods, sessions].find((query) => !query.data)

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} />
      <ScrollContent onRefresh={refetch}>
        <ConnectionNotice message={t('account.offline')} />
        <RowGroup>
          <Row
            leading={<IconTile icon={UserRound} tone="accentText" />}
            title={user.name}
            subtitle={user.email}
          />
        </RowGroup>
        {emptyQuery ? (
          <QueryFallback query={{ ...emptyQuery, refetch }} />
        ) : (
          <>
            <SignInMethodsSection
              hasPassword={methods.data.hasPassword}
              identities={methods.data.identities}
            />
            <PasskeysSection passkeys={methods.data.passkeys} />
            <DevicesSection sessions={sessions.data} />
          </>
        )}
        <RowGroup style={styles.accountActions}>
          <Row icon={LogOut} title={t('account.signOut')} trailing={null} onPress={signOut} />
          <Row
            icon={Trash}
            title={t('account.delete')}
            isDestructive
            trailing={null}
            disabled={!isOnline}
            onPress={() => setIsDeleting(true)}
          />
        </RowGroup>
      </ScrollContent>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  accountActions: { marginTop: spacing.medium },
})
