import { parseDayCount } from '../../src/utils/durations'

it.each([
  ['', 0],
  [' 3 ', 3],
  ['+3 Days', 3],
  ['1 day.', 1],
  ['१० दिन', 10],
  ['2 weeks', 14],
  ['2 हफ़्ते', 14],
  ['1 हफ्ता', 7],
  ['3650', 3650],
])('parses "%s" as %d days', (input, expected) => {
  expect(parseDayCount(input)).toBe(expected)
})

it.each(['1.5', '2-3', '-2', '1e2', '1 month', '2 weeks 3 days', 'soon', '3651'])('rejects "%s"', (input) => {
  expect(parseDayCount(input)).toBeNull()
})
