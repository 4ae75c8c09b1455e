import { randomUUID } from 'node:crypto'
import { TextInput, View } from 'react-native'
import { createFakeAudio } from './audio'
import { createFakeBilling } from './billing'
import { createFakeBiometrics } from './biometrics'
import { createFakeContacts } from './contacts'
import { createFakeDocuments } from './documents'
import { createFakeFiles } from './files'
import { createFakeNetwork } from './network'
import PinMap from './PinMap'
import { createFakePrinting } from './printing'
import { createFakePush } from './push'
import { createFakeSignIn } from './signIn'
import { createFakeStorage } from './storage'

const mockResolved = (value) => jest.fn().mockResolvedValue(value)

/** Returns a phone whose requests reach `server`. Its functions are Jest mocks, for a test to change or inspect. */
export const createFakeAdapters = (server) => ({
  apiUrl: 'http://localhost',
  audio: createFakeAudio(),
  billing: createFakeBilling(),
  biometrics: createFakeBiometrics(),
  contacts: createFakeContacts(),
  DatePicker: (props) => <View testID="date-picker" {...props} />,
  device: {
    createId: randomUUID,
    getName: () => 'Test phone',
    hideSplashScreen: jest.fn(),
    getLocale: () => ({ language: 'en', countryCode: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata' }),
  },
  documents: createFakeDocuments(),
  files: createFakeFiles(server),
  location: {
    requestPermission: mockResolved(true),
    getFix: jest.fn(async () => ({
      lat: 18.559,
      lng: 73.7868,
      accuracyM: 20,
      locatedAt: new Date().toISOString(),
      isMocked: false,
    })),
  },
  network: createFakeNetwork(server),
  photos: {
    requestCameraPermission: mockResolved(true),
    takePhoto: mockResolved(['file:///cache/camera.jpg']),
    pickPhotos: mockResolved(['file:///cache/first.jpg', 'file:///cache/second.jpg']),
    getInterruptedPhotos: mockResolved([]),
    resizePhoto: jest.fn(async (uri) => `${uri}#resized`),
    clearImageCache: mockResolved(),
  },
  PinMap,
  printing: createFakePrinting(),
  push: createFakePush(),
  secrets: createFakeStorage(),
  sharing: {
    copyText: mockResolved(),
    shareText: mockResolved(),
    shareFile: mockResolved(),
    openUrl: mockResolved(),
    openSettings: mockResolved(),
  },
  SheetTextInput: TextInput,
  signIn: createFakeSignIn(),
  storage: createFakeStorage(),
})
