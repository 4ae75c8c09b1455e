import { isRunningInExpoGo } from 'expo'
import Constants from 'expo-constants'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

const CHANNEL_ID = 'client-activity'

// Android needs a build of our own that holds the Firebase configuration.
const isSupported = Platform.OS === 'ios' || (!isRunningInExpoGo() && Constants.expoConfig.extra.hasFirebase)

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

export const push = {
  platform: Platform.OS,
  isSupported,
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  getToken: async () => (await Notifications.getDevicePushTokenAsync()).data,

  async requestPermission(channelName) {
    // Android 13 shows the permission dialog only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      })
    }
    return (await Notifications.requestPermissionsAsync()).granted
  },

  subscribeToToken(listener) {
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(data))
    return () => subscription.remove()
  },

  /** Calls `listener(data)` for each tap, starting with one that had no listener, as at a cold start. */
  subscribeToTaps(listener) {
    function deliverTap(response) {
      Notifications.clearLastNotificationResponse()
      listener(response.notification.request.content.data)
    }
    const lastResponse = Notifications.getLastNotificationResponse()
    if (lastResponse) deliverTap(lastResponse)
    const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap)
    return () => subscription.remove()
  },

  /** Removes delivered alerts and gives up the token, which the server keeps after an offline sign-out. */
  async clearAlerts() {
    Notifications.clearLastNotificationResponse()
    await Notifications.dismissAllNotificationsAsync()
    if (isSupported) await Notifications.unregisterForNotificationsAsync()
  },
}
