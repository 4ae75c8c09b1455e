import { truncateText } from '../../src/utils/text'

it('ends a truncated text with an ellipsis, and splits no emoji', () => {
  expect(truncateText('Tile 🧱🧱🧱', 7)).toBe('Tile 🧱…')
})

it('leaves a text of the maximum length whole', () => {
  expect(truncateText('Tile 🧱🧱', 7)).toBe('Tile 🧱🧱')
})
