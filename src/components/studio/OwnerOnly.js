import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { useIsOwner } from '../../queries/session'
import EmptyState from '../common/EmptyState'
import Screen from '../common/Screen'
import ScreenHeader from '../common/ScreenHeader'
import ScrollContent from '../common/ScrollContent'

/** Mounts `children` for the owner only, so that a teammate who follows a link requests none of their data. */
export default function OwnerOnly({ title, message, children }) {
  const { t } = useTranslation()
  if (useIsOwner()) return children

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <EmptyState icon={Lock} tone="textMuted" title={t('studio.ownerOnlyTitle')} message={message} />
      </ScrollContent>
    </Screen>
  )
}
