import BellRing from 'lucide-react-native/icons/bell-ring'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useSettingsPrompt } from '../../hooks/useSettingsPrompt'
import { useAlertSettings, useSetAlerts } from '../../queries/alerts'
import { useIsOnline } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import SwitchRow from '../common/SwitchRow'

export default function AlertsRow() {
  const { t } = useTranslation()
  const { showError } = useFeedback()
  const offerSettings = useSettingsPrompt()
  const { push } = useAdapters()
  const isOnline = useIsOnline()
  const { isOn, isBlocked } = useAlertSettings()
  const { mutateAsync: setAlerts, isPending, variables: pendingValue } = useSetAlerts()

  async function changeAlerts(value) {
    try {
      const isDenied = value && !(await push.requestPermission(t('alerts.channelName')))
      if (isDenied) await offerSettings({ title: t('alerts.blockedTitle'), message: t('alerts.blocked') })
      else await setAlerts(value)
    } catch (error) {
      showError(error, () => changeAlerts(value))
    }
  }

  function describeState() {
    if (!isOnline) return t('alerts.needsConnection')
    return t(isBlocked ? 'alerts.blocked' : 'alerts.hint')
  }

  return (
    <SwitchRow
      icon={BellRing}
      title={t('alerts.title')}
      subtitle={describeState()}
      value={isPending ? pendingValue : isOn && !isBlocked}
      disabled={isPending || !isOnline}
      onChange={changeAlerts}
    />
  )
}
