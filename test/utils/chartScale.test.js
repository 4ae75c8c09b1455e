import { abbreviateAmount, computeTicks } from '../../src/utils/chartScale'

it.each([
  [0, [0, 1, 2]],
  [3, [0, 1, 2, 3]],
  [7, [0, 2, 4, 6, 8]],
  [290000, [0, 100000, 200000, 300000]],
])('covers a maximum of %d with round ticks', (maxValue, expectedTicks) => {
  expect(computeTicks(maxValue)).toEqual(expectedTicks)
})

it.each([
  [500, 'INR', '500'],
  [150000, 'INR', '1.5L'],
  [20000000, 'INR', '2Cr'],
  [150000, 'USD', '150k'],
])('abbreviates %d %s as %s', (amount, currency, expectedLabel) => {
  expect(abbreviateAmount(amount, currency)).toBe(expectedLabel)
})
