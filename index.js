import { registerRootComponent } from 'expo'
import App from './App'
import { createDeviceAdapters } from './src/adapters'

const adapters = createDeviceAdapters(process.env.EXPO_PUBLIC_API_URL)

registerRootComponent(() => <App adapters={adapters} />)
