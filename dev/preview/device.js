export const device = {
  createId: () => crypto.randomUUID(),
  getName: () => 'Browser preview',
  hideSplashScreen() {},
  getLocale: () => ({
    language: navigator.language.startsWith('hi') ? 'hi' : 'en',
    countryCode: 'IN',
    currency: 'INR',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
}
