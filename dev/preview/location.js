const getPosition = () =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject))

export const location = {
  requestPermission: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state !== 'denied',

  async getFix() {
    const { coords } = await getPosition()
    const locatedAt = new Date().toISOString()
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      locatedAt,
      isMocked: false,
    }
  },
}
