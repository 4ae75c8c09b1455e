import {
  IDENTITY_TRANSFORM,
  centerOnPoint,
  clampTransform,
  computeLayout,
  projectPoint,
  scaleAboutPoint,
} from '../../src/utils/zoomGeometry'

const layout = computeLayout({ width: 400, height: 300 }, { width: 4800, height: 2400 })

it('fits the whole image into the viewport', () => {
  expect(layout.content).toEqual({ width: 400, height: 200 })
})

it('keeps the spot under the fingers in position during a pinch', () => {
  const spot = { x: 0.7, y: 0.4 }
  const transform = { scale: 2, x: 30, y: -10 }
  const focalPoint = projectPoint(layout, transform, spot)

  const position = projectPoint(layout, scaleAboutPoint(layout, transform, 2.5, focalPoint), spot)

  expect(position).toEqual({ x: expect.closeTo(focalPoint.x), y: expect.closeTo(focalPoint.y) })
})

it('stops zooming at one image pixel per point', () => {
  expect(scaleAboutPoint(layout, IDENTITY_TRANSFORM, 100, { x: 0, y: 0 }).scale).toBe(12)
})

it('stops a pan at the edge of the image', () => {
  const transform = clampTransform(layout, { scale: 2, x: 9000, y: 9000 })

  expect(projectPoint(layout, transform, { x: 0, y: 0 })).toEqual({ x: 0, y: 0 })
})

it('moves a chosen spot to the centre of the viewport', () => {
  const spot = { x: 0.25, y: 0.75 }

  expect(projectPoint(layout, centerOnPoint(layout, spot, 4), spot)).toEqual({ x: 200, y: 150 })
})
