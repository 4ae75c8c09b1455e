import AsyncStorage from '@react-native-async-storage/async-storage'
import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { audio } from './audio'
import { billing } from './billing'
import { biometrics } from './biometrics'
import { contacts } from './contacts'
import DatePicker from './DatePicker'
import { device } from './device'
import { documents } from './documents'
import { files } from './files'
import { location } from './location'
import { createNetwork } from './network'
import { photos } from './photos'
import PinMap from './PinMap'
import { printing } from './printing'
import { push } from './push'
import { secrets } from './secrets'
import { sharing } from './sharing'
import { signIn } from './signIn'

/** Returns the phone's capabilities, for the server at `apiUrl`. */
export function createDeviceAdapters(apiUrl) {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set. Build with it set to the server's origin.")
  return {
    apiUrl,
    audio,
    billing,
    biometrics,
    contacts,
    DatePicker,
    device,
    documents,
    files,
    location,
    network: createNetwork(apiUrl),
    photos,
    PinMap,
    printing,
    push,
    secrets,
    sharing,
    SheetTextInput: BottomSheetTextInput,
    signIn,
    storage: AsyncStorage,
  }
}
