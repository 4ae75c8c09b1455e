import * as Clipboard from 'expo-clipboard'
import * as Sharing from 'expo-sharing'
import { Linking, Share } from 'react-native'

export const sharing = {
  copyText: (text) => Clipboard.setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  shareFile: (uri, { mimeType } = {}) => Sharing.shareAsync(uri, { mimeType }),
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
}
