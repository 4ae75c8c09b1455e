import { StackActions, useNavigation } from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'
import { useFeedback } from '../../hooks/useFeedback'
import { getItemRoute } from '../../navigation/itemRoutes'
import { usePushTokenSync, useReadAlertEvent } from '../../queries/alerts'
import { useAdapters } from '../../services/contexts'
import { IsLockedContext } from '../appLock/AppLock'

/** Keeps the push token current and opens the item of a tapped alert, once the app is unlocked. */
export function usePhoneAlerts() {
  const navigation = useNavigation()
  const { showError } = useFeedback()
  const { push } = useAdapters()
  const readEvent = useReadAlertEvent()
  const isLocked = useContext(IsLockedContext)
  usePushTokenSync()

  async function openEvent(eventId) {
    try {
      const { refType, refId, projectId, drawingId } = await readEvent(eventId)
      const route = getItemRoute({ itemType: refType, itemId: refId, projectId, drawingId })
      navigation.dispatch(StackActions.push(...route))
    } catch (error) {
      showError(error, () => openEvent(eventId))
    }
  }

  const handleTap = useEffectEvent(({ eventId }) => openEvent(eventId))

  // The phone keeps the last tap until there is a listener.
  useEffect(() => (isLocked ? undefined : push.subscribeToTaps((data) => handleTap(data))), [isLocked, push])
}
