// A `transform` is `{ scale, x, y }`, where `x` and `y` offset the content's centre from the viewport's.
// A `layout` is `{ viewport, content, maxScale, edgeMargin }`, where `content` is the size at scale 1.
// Gesture callbacks call the worklets on the UI thread.

export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 }

const MIN_MAX_SCALE = 4

/** Returns the layout that fits `imageSize` into `viewport`, and zooms to one image pixel per point or more. */
export function computeLayout(viewport, imageSize, edgeMargin = 0) {
  const fitScale = Math.min(viewport.width / imageSize.width, viewport.height / imageSize.height)
  const content = { width: imageSize.width * fitScale, height: imageSize.height * fitScale }
  return { viewport, content, edgeMargin, maxScale: Math.max(MIN_MAX_SCALE, 1 / fitScale) }
}

function clamp(value, min, max) {
  'worklet'
  return Math.min(Math.max(value, min), max)
}

/** Returns the largest absolute `x` and `y` at `scale`. The edge margin grows from 0 between scales 1 and 2. */
export function getMaxOffset({ viewport, content, edgeMargin }, scale) {
  'worklet'
  const margin = edgeMargin * Math.min(1, scale - 1)
  return {
    x: Math.max(0, (content.width * scale - viewport.width) / 2 + margin),
    y: Math.max(0, (content.height * scale - viewport.height) / 2 + margin),
  }
}

export function clampTransform(layout, { scale, x, y }) {
  'worklet'
  const maxOffset = getMaxOffset(layout, scale)
  return { scale, x: clamp(x, -maxOffset.x, maxOffset.x), y: clamp(y, -maxOffset.y, maxOffset.y) }
}

/** Multiplies the scale by `factor`, and keeps the content under the viewport's `focalPoint` where it is. */
export function scaleAboutPoint(layout, transform, factor, focalPoint) {
  'worklet'
  const scale = clamp(transform.scale * factor, 1, layout.maxScale)
  const ratio = scale / transform.scale
  const focalX = focalPoint.x - layout.viewport.width / 2
  const focalY = focalPoint.y - layout.viewport.height / 2
  return clampTransform(layout, {
    scale,
    x: focalX + (transform.x - focalX) * ratio,
    y: focalY + (transform.y - focalY) * ratio,
  })
}

/** Returns the transform that centres `point`, whose `x` and `y` are fractions of the content. */
export const centerOnPoint = (layout, point, scale) =>
  clampTransform(layout, {
    scale,
    x: (0.5 - point.x) * layout.content.width * scale,
    y: (0.5 - point.y) * layout.content.height * scale,
  })

/** Returns the viewport position of `point`, whose `x` and `y` are fractions of the content. */
export function projectPoint({ viewport, content }, { scale, x, y }, point) {
  'worklet'
  return {
    x: viewport.width / 2 + x + (point.x - 0.5) * content.width * scale,
    y: viewport.height / 2 + y + (point.y - 0.5) * content.height * scale,
  }
}
