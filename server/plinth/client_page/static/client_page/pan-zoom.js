// Leaves room for a pin on the edge of the content.
const EDGE_MARGIN_PX = 36
const ZOOM_STEP = 1.6
const TAP_TOLERANCE_PX = 8
const WHEEL_ZOOM_RATE = 0.003
const WHEEL_LINE_PX = 16
const MAX_MAGNIFICATION = 1.5
const MIN_MAX_SCALE = 4

export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum)
}

/** Lets zoomed content move within the viewport, or over it, so that a pinch stays under the fingers. */
function clampOffset(offset, freeSpacePx, scale) {
  if (scale === 1) return freeSpacePx / 2
  return clamp(offset, Math.min(freeSpacePx, 0) - EDGE_MARGIN_PX, Math.max(freeSpacePx, 0) + EDGE_MARGIN_PX)
}

/** Pinch, wheel, drag and button control of the `.canvas` in the `.viewport` of `root`. */
export class PanZoom {
  constructor(root, { onTap, onChange, onSwipe }) {
    Object.assign(this, { onTap, onChange, onSwipe })
    this.viewport = root.querySelector('.viewport')
    this.canvas = root.querySelector('.canvas')
    this.pointers = new Map()
    this.setContentSize({ width: 1, height: 1 })

    this.viewport.addEventListener('pointerdown', (event) => this.handlePointerDown(event))
    window.addEventListener('pointermove', (event) => this.handlePointerMove(event))
    window.addEventListener('pointerup', (event) => this.handlePointerUp(event))
    window.addEventListener('pointercancel', (event) => this.pointers.delete(event.pointerId))
    this.viewport.addEventListener('click', (event) => this.handleClick(event))
    this.viewport.addEventListener('wheel', (event) => this.handleWheel(event), { passive: false })
    // Otherwise Chrome starts an invisible fling after a drag, and drops the tap that follows it.
    this.viewport.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false })
    // Focusing a pin outside the viewport would scroll it and offset every coordinate.
    this.viewport.addEventListener('scroll', () => this.viewport.scrollTo(0, 0))
    root.querySelector('[data-zoom="in"]').onclick = () => this.zoomIn()
    root.querySelector('[data-zoom="out"]').onclick = () => this.zoomOut()
    root.querySelector('[data-zoom="fit"]').onclick = () => this.zoomBy(0)
    new ResizeObserver(() => this.render()).observe(this.viewport)
  }

  setContentSize(size) {
    Object.assign(this, { size, scale: 1, left: 0, top: 0 })
    this.render()
  }

  getFitRatio() {
    return Math.min(
      this.viewport.clientWidth / this.size.width,
      this.viewport.clientHeight / this.size.height,
    )
  }

  render() {
    const ratio = this.getFitRatio() * this.scale
    this.width = this.size.width * ratio
    this.height = this.size.height * ratio
    this.left = clampOffset(this.left, this.viewport.clientWidth - this.width, this.scale)
    this.top = clampOffset(this.top, this.viewport.clientHeight - this.height, this.scale)
    Object.assign(this.canvas.style, {
      width: `${this.width}px`,
      height: `${this.height}px`,
      transform: `translate(${this.left}px, ${this.top}px)`,
    })
    this.onChange?.(this)
  }

  /** Multiplies the scale by `factor`, keeping the content at the viewport's `point` where it is. */
  zoomBy(factor, point = { x: this.viewport.clientWidth / 2, y: this.viewport.clientHeight / 2 }) {
    const maxScale = Math.max(MIN_MAX_SCALE, MAX_MAGNIFICATION / this.getFitRatio())
    const scale = clamp(this.scale * factor, 1, maxScale)
    this.left = point.x - ((point.x - this.left) * scale) / this.scale
    this.top = point.y - ((point.y - this.top) * scale) / this.scale
    this.scale = scale
    this.render()
  }

  zoomIn() {
    this.zoomBy(ZOOM_STEP)
  }

  zoomOut() {
    this.zoomBy(1 / ZOOM_STEP)
  }

  /** `x` and `y` are fractions of the content. */
  centerOn({ x, y }) {
    this.left = this.viewport.clientWidth / 2 - x * this.width
    this.top = this.viewport.clientHeight / 2 - y * this.height
    this.render()
  }

  getViewportPoint(event) {
    const bounds = this.viewport.getBoundingClientRect()
    return { x: event.clientX - bounds.left, y: event.clientY - bounds.top }
  }

  measurePointers() {
    const [first, second = first] = this.pointers.values()
    return {
      x: (first.x + second.x) / 2,
      y: (first.y + second.y) / 2,
      distance: Math.hypot(first.x - second.x, first.y - second.y),
    }
  }

  handlePointerDown(event) {
    if (event.button !== 0) return
    const point = this.getViewportPoint(event)
    this.pointers.set(event.pointerId, point)
    this.gesture = { start: point, isTap: this.pointers.size === 1, isSwipe: this.pointers.size === 1 }
  }

  handlePointerMove(event) {
    if (!this.pointers.has(event.pointerId)) return
    const point = this.getViewportPoint(event)
    const { start } = this.gesture
    if (this.gesture.isTap && Math.hypot(point.x - start.x, point.y - start.y) <= TAP_TOLERANCE_PX) return
    this.gesture.isTap = false
    const before = this.measurePointers()
    this.pointers.set(event.pointerId, point)
    const after = this.measurePointers()
    this.left += after.x - before.x
    this.top += after.y - before.y
    this.zoomBy(before.distance ? after.distance / before.distance : 1, after)
  }

  handlePointerUp(event) {
    if (!this.pointers.delete(event.pointerId)) return
    if (this.gesture.isSwipe && this.scale === 1) {
      this.onSwipe?.(this.getViewportPoint(event).x - this.gesture.start.x)
    }
  }

  /** Uses the pointer's position: browsers round that of a click, and move it towards nearby controls. */
  handleClick(event) {
    if (!this.gesture?.isTap || event.target.closest('button')) return
    const x = (this.gesture.start.x - this.left) / this.width
    const y = (this.gesture.start.y - this.top) / this.height
    if (x >= 0 && x <= 1 && y >= 0 && y <= 1) this.onTap?.({ x, y })
  }

  handleWheel(event) {
    event.preventDefault()
    const deltaPixels =
      event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? event.deltaY : event.deltaY * WHEEL_LINE_PX
    this.zoomBy(Math.exp(-deltaPixels * WHEEL_ZOOM_RATE), this.getViewportPoint(event))
  }
}
