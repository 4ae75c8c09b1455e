import { useEffect, useMemo, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import {
  cancelAnimation,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import {
  IDENTITY_TRANSFORM,
  centerOnPoint,
  clampTransform,
  getMaxOffset,
  scaleAboutPoint,
} from '../../utils/zoomGeometry'

const DOUBLE_TAP_SCALE = 3
const ZOOMED_THRESHOLD = 1.02
// Below the touch slop of a native scroll view, so that the pan activates before a parent scrolls.
const PAN_MIN_DISTANCE = 6
const TAP_MAX_DISTANCE = 12

function readTransform({ scale, x, y }) {
  'worklet'
  return { scale: scale.get(), x: x.get(), y: y.get() }
}

function writeTransform(values, { scale, x, y }) {
  'worklet'
  values.scale.set(scale)
  values.x.set(x)
  values.y.set(y)
}

function animateTransform(values, { scale, x, y }) {
  'worklet'
  writeTransform(values, { scale: withTiming(scale), x: withTiming(x), y: withTiming(y) })
}

function createGesture(values, layout, isZoomed) {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = { x: focalX, y: focalY }
    writeTransform(values, scaleAboutPoint(layout, readTransform(values), scaleChange, focalPoint))
  })

  // Until the content is zoomed, a one-finger drag belongs to the parent pager. Two fingers activate the pan
  // at once: a pinch needs three touch slops on Android, and the pager would intercept it after one.
  const pan = Gesture.Pan()
    .minPointers(isZoomed ? 1 : 2)
    .minDistance(isZoomed ? PAN_MIN_DISTANCE : 0)
    .averageTouches(true)
    .onStart(() => {
      cancelAnimation(values.x)
      cancelAnimation(values.y)
    })
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = readTransform(values)
      writeTransform(values, clampTransform(layout, { scale, x: x + changeX, y: y + changeY }))
    })
    .onEnd(({ velocityX, velocityY }) => {
      const maxOffset = getMaxOffset(layout, values.scale.get())
      values.x.set(withDecay({ velocity: velocityX, clamp: [-maxOffset.x, maxOffset.x] }))
      values.y.set(withDecay({ velocity: velocityY, clamp: [-maxOffset.y, maxOffset.y] }))
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      const zoomedTransform = scaleAboutPoint(layout, IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y })
      animateTransform(values, values.scale.get() > ZOOMED_THRESHOLD ? IDENTITY_TRANSFORM : zoomedTransform)
    })

  return Gesture.Simultaneous(pinch, pan, doubleTap)
}

/** Returns the shared `transform` of content with `layout`, and the `gesture` and `zoomBy` that change it. */
export function useZoomTransform(layout, focusPoint) {
  const scale = useSharedValue(1)
  const x = useSharedValue(0)
  const y = useSharedValue(0)
  const values = useMemo(() => ({ scale, x, y }), [scale, x, y])
  const [isZoomed, setIsZoomed] = useState(false)
  // Clamped here too, because a rotation changes the bounds without a gesture.
  const transform = useDerivedValue(() =>
    clampTransform(layout, { scale: scale.get(), x: x.get(), y: y.get() }),
  )
  const gesture = useMemo(() => createGesture(values, layout, isZoomed), [values, layout, isZoomed])

  useAnimatedReaction(
    () => scale.get() > ZOOMED_THRESHOLD,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current)
    },
  )

  useEffect(() => {
    if (!focusPoint) return
    const focusScale = Math.max(values.scale.get(), DOUBLE_TAP_SCALE)
    animateTransform(values, centerOnPoint(layout, focusPoint, focusScale))
  }, [values, layout, focusPoint])

  function zoomBy(factor) {
    const center = { x: layout.viewport.width / 2, y: layout.viewport.height / 2 }
    animateTransform(values, scaleAboutPoint(layout, readTransform(values), factor, center))
  }

  return { transform, gesture, isZoomed, zoomBy }
}
