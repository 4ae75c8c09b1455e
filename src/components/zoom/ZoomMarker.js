import { useContext } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { projectPoint } from '../../utils/zoomGeometry'
import { ZoomContext } from './ZoomView'

/**
 * Keeps `children` at `x`, `y` of a ZoomView's image, both fractions, without scaling them.
 * `anchor` is the position in `children`, in points, that is aligned with `x`, `y`.
 */
export default function ZoomMarker({ x, y, anchor, isInFront, children }) {
  const { layout, transform } = useContext(ZoomContext)
  const positionStyle = useAnimatedStyle(() => {
    const position = projectPoint(layout, transform.get(), { x, y })
    return { transform: [{ translateX: position.x - anchor.x }, { translateY: position.y - anchor.y }] }
  })

  return (
    <Animated.View style={[styles.marker, isInFront && styles.front, positionStyle]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0 },
  front: { zIndex: 1 },
})
