import { StackActions, useNavigation } from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'
import { getItemRoute } from '../../navigation/itemRoutes'
import { usePushTokenSync } from '../../queries/alerts'
import { useMarkEventRead } from '../../queries/events'
import { useAdapters } from '../../services/contexts'
import { IsLockedContext } from '../appLock/AppLock'

/** Keeps the push token current and opens the item of a tapped alert, once the app is unlocked. */
export function usePhoneAlerts() {
  const navigation = useNavigation()
  const { push } = useAdapters()
  const markRead = useMarkEventRead()
  const isLocked = useContext(IsLockedContext)
  usePushTokenSync()

  const handleTap = useEffectEvent(({ eventId, projectId, refType, refId, drawingId }) => {
    // `actor` titles the operation on the Sync screen, and the tap data has none.
    markRead({ id: eventId, projectId, actor: '' })
    const route = getItemRoute({ itemType: refType, itemId: refId, projectId, drawingId })
    navigation.dispatch(StackActions.push(...route))
  })

  // The phone keeps the last tap until there is a listener.
  useEffect(() => (isLocked ? undefined : push.subscribeToTaps((data) => handleTap(data))), [isLocked, push])
}
