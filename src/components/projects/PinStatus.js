import CloudOff from 'lucide-react-native/icons/cloud-off'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import LocateOff from 'lucide-react-native/icons/locate-off'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import Notice from '../common/Notice'

const ACCURACY_WARNING_THRESHOLD_M = 50

/** Says what the location request is doing, or why the pin must be placed by hand. */
export default function PinStatus({ status, accuracyM }) {
  const { t } = useTranslation()
  const { sharing } = useAdapters()
  const isOnline = useIsOnline()

  if (status === 'locating') return <Notice icon={LocateFixed} message={t('sitePin.locating')} />
  if (status === 'denied') {
    const action = { label: t('common.openSettings'), onPress: () => sharing.openSettings() }
    return <Notice tone="warning" icon={LocateOff} message={t('sitePin.denied')} action={action} />
  }
  if (status === 'unavailable')
    return <Notice tone="warning" icon={LocateOff} message={t('sitePin.unavailable')} />
  if (status === 'located' && accuracyM > ACCURACY_WARNING_THRESHOLD_M) {
    return (
      <Notice
        tone="warning"
        icon={LocateFixed}
        message={t('sitePin.inaccurate', { metres: Math.round(accuracyM) })}
      />
    )
  }
  return !isOnline && <Notice tone="textMuted" icon={CloudOff} message={t('sitePin.offline')} />
}
