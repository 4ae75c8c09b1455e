import { useAlertSettings } from '../../queries/alerts'
import AlertsRow from '../alerts/AlertsRow'
import AppLockRow from '../appLock/AppLockRow'
import RowGroup from '../common/RowGroup'

/** The switches that apply to this phone only. */
export default function ThisPhoneSettings() {
  const { isAvailable } = useAlertSettings()
  return (
    <RowGroup>
      {isAvailable && <AlertsRow />}
      <AppLockRow />
    </RowGroup>
  )
}
