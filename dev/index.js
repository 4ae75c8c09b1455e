import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import App from '../App'
import { createFakeBilling } from './fakeBilling'

const API_PORT = 8000

function createAdapters() {
  if (Platform.OS === 'web') {
    const apiUrl = globalThis.PLINTH_API_URL ?? `http://${window.location.hostname}:${API_PORT}`
    return require('./preview').createPreviewAdapters(apiUrl)
  }
  // The phone has loaded this bundle from the computer that also runs the server.
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`)
  return require('../src/adapters').createDeviceAdapters(`http://${hostname}:${API_PORT}`)
}

const baseAdapters = createAdapters()
const adapters = { ...baseAdapters, billing: createFakeBilling(baseAdapters.storage) }

registerRootComponent(() => <App adapters={adapters} />)
