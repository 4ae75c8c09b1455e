import Constants, { ExecutionEnvironment } from 'expo-constants'
import { useEffect, useRef, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import MapView, { Circle, Marker } from 'react-native-maps'

const SITE_SPAN_DEGREES = 0.006
const INDIA_REGION = { latitude: 21, longitude: 79, latitudeDelta: 30, longitudeDelta: 30 }

const convertToCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng })
const getSiteRegion = (position) => ({
  ...convertToCoordinate(position),
  latitudeDelta: SITE_SPAN_DEGREES,
  longitudeDelta: SITE_SPAN_DEGREES,
})

/** Google's map view crashes an Android build that has no API key. Expo Go has its own. */
function isMapAvailable() {
  if (Platform.OS !== 'android' || Constants.executionEnvironment === ExecutionEnvironment.StoreClient)
    return true
  const [, pluginOptions] = Constants.expoConfig.plugins.find(([name]) => name === 'react-native-maps')
  return Boolean(pluginOptions.androidGoogleMapsApiKey)
}

/**
 * A map with `pin` inside a circle of `radiusM`. The camera moves whenever `focus` changes. Both are
 * `{ lat, lng }` or null. Without `onMove` the pin is fixed.
 */
export default function PinMap({ pin, focus, radiusM, label, theme, onMove, onDragStart }) {
  const mapRef = useRef(null)
  const [initialRegion] = useState(focus ? getSiteRegion(focus) : INDIA_REGION)
  const [isReady, setIsReady] = useState(false)
  const { accent } = theme.colors

  useEffect(() => {
    if (isReady && focus) mapRef.current.animateToRegion(getSiteRegion(focus))
  }, [isReady, focus])

  function movePin({ nativeEvent: { action, coordinate } }) {
    if (action !== 'marker-press') onMove?.({ lat: coordinate.latitude, lng: coordinate.longitude })
  }

  if (!isMapAvailable()) return null
  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      initialRegion={initialRegion}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={movePin}
      // A tap on a place's label is not reported as `onPress`.
      onPoiClick={movePin}
      style={StyleSheet.absoluteFill}
    >
      {pin && (
        <Circle
          center={convertToCoordinate(pin)}
          radius={radiusM}
          strokeColor={accent}
          strokeWidth={2}
          fillColor={`${accent}26`}
        />
      )}
      {pin && (
        <Marker
          coordinate={convertToCoordinate(pin)}
          pinColor={accent}
          draggable={Boolean(onMove)}
          stopPropagation
          onDragStart={onDragStart}
          onDragEnd={movePin}
        />
      )}
    </MapView>
  )
}
