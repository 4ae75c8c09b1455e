import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useMe } from '../../queries/session'
import DeleteAccountSheet from '../account/DeleteAccountSheet'
import { useSignOut } from '../account/useSignOut'
import AppText from '../common/AppText'
import MenuButton from '../common/MenuButton'
import AuthHeader from './AuthHeader'

/** Names the account that has no studio yet, and lets it sign out or be deleted. */
export default function OnboardingHeader() {
  const { t } = useTranslation()
  const { email } = useMe().user
  const signOut = useSignOut()
  const [isDeleting, setIsDeleting] = useState(false)

  return (
    <AuthHeader>
      <AppText
        variant="secondary"
        color="textMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.email}
      >
        {t('onboarding.signedInAs', { email })}
      </AppText>
      <MenuButton
        items={[
          { title: t('account.signOut'), icon: LogOut, onPress: signOut },
          {
            title: t('account.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </AuthHeader>
  )
}

const styles = StyleSheet.create({
  email: { flex: 1, minWidth: 0 },
})
