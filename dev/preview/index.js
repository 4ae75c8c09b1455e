import AsyncStorage from '@react-native-async-storage/async-storage'
import { TextInput } from 'react-native'
import { audio } from './audio'
import { biometrics } from './biometrics'
import { contacts } from './contacts'
import DatePicker from './DatePicker'
import { device } from './device'
import { documents } from './documents'
import { files } from './files'
import { location } from './location'
import { network } from './network'
import { photos } from './photos'
import PinMap from './PinMap'
import { printing } from './printing'
import { push } from './push'
import { sharing } from './sharing'
import { signIn } from './signIn'

/** Returns the browser's stand-ins for the phone's capabilities. */
export const createPreviewAdapters = (apiUrl) => ({
  apiUrl,
  audio,
  biometrics,
  contacts,
  DatePicker,
  device,
  documents,
  files,
  location,
  network,
  photos,
  PinMap,
  printing,
  push,
  secrets: AsyncStorage,
  sharing,
  SheetTextInput: TextInput,
  signIn,
  storage: AsyncStorage,
})
