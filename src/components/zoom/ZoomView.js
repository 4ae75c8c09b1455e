import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { createContext, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { spacing } from '../../constants/spacing'
import { computeLayout } from '../../utils/zoomGeometry'
import IconButton from '../common/IconButton'
import { useZoomTransform } from './useZoomTransform'

const BUTTON_ZOOM_FACTOR = 2

/** Gives a ZoomView's content and markers `{ layout, transform, isZoomed }`. */
export const ZoomContext = createContext(null)

/**
 * Fits `children`, an image of `imageSize`, into the available space, with pinch, pan and double tap.
 * `markers` are ZoomMarkers. A new `focusPoint`, in fractions of the image, is zoomed to.
 * `edgeMargin` is how far a zoomed image's edge can be dragged into the viewport. `touchAction` goes to GestureDetector.
 */
export default function ZoomView({
  imageSize: { width, height },
  edgeMargin,
  focusPoint,
  markers,
  hasButtons = true,
  touchAction,
  onZoomChange,
  children,
}) {
  const { t } = useTranslation()
  const [viewport, setViewport] = useState({ width: 0, height: 0 })
  const layout = useMemo(
    () => computeLayout(viewport, { width, height }, edgeMargin),
    [viewport, width, height, edgeMargin],
  )
  const { transform, gesture, isZoomed, zoomBy } = useZoomTransform(layout, focusPoint)
  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  useEffect(() => {
    onZoomChange?.(isZoomed)
    return () => onZoomChange?.(false)
  }, [onZoomChange, isZoomed])

  function measureViewport({ nativeEvent }) {
    setViewport({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
  }

  return (
    <View style={styles.frame} onLayout={measureViewport}>
      <ZoomContext value={{ layout, transform, isZoomed }}>
        <GestureDetector gesture={gesture} touchAction={touchAction}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={[layout.content, contentStyle]}>{children}</Animated.View>
            {markers}
          </View>
        </GestureDetector>
      </ZoomContext>
      {hasButtons && (
        <View style={styles.buttons}>
          <IconButton
            icon={Minus}
            label={t('zoom.out')}
            variant="overlay"
            disabled={!isZoomed}
            onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
          />
          <IconButton
            icon={Plus}
            label={t('zoom.in')}
            variant="overlay"
            onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  viewport: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  buttons: {
    position: 'absolute',
    right: spacing.small,
    bottom: spacing.small,
    flexDirection: 'row',
    gap: spacing.small,
  },
})
