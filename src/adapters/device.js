import { randomUUID } from 'expo-crypto'
import * as Device from 'expo-device'
import { getCalendars, getLocales } from 'expo-localization'
import * as SplashScreen from 'expo-splash-screen'

// The splash screen stays until the stored session and cache are read.
SplashScreen.preventAutoHideAsync()

export const device = {
  createId: randomUUID,
  getName: () => Device.modelName ?? '',
  hideSplashScreen: SplashScreen.hide,

  getLocale() {
    const [{ languageCode, regionCode, currencyCode }] = getLocales()
    return {
      language: languageCode === 'hi' ? 'hi' : 'en',
      // A region such as Europe or World has a numeric code, which is no country.
      countryCode: /^[A-Z]{2}$/.test(regionCode) ? regionCode : 'IN',
      currency: currencyCode ?? 'INR',
      timeZone: getCalendars()[0].timeZone ?? 'Asia/Kolkata',
    }
  },
}
