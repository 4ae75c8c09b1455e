import * as Location from 'expo-location'

export const location = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** Has no timeout, and rejects when location services are off. */
  async getFix() {
    const { coords, timestamp, mocked } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    })
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      locatedAt: new Date(timestamp).toISOString(),
      isMocked: mocked ?? false,
    }
  },
}
