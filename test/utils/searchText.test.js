import { matchesSearch, splitAtMatches } from '../../src/utils/searchText'

const listMatches = (text, searchText) =>
  splitAtMatches(text, searchText)
    .filter(({ isMatch }) => isMatch)
    .map((part) => part.text)

it.each([
  ['A-101 Ground floor', 'a-10', ['A-101']],
  ['रसोई की टाइलें लग गईं', 'टाइल', ['टाइलें']],
  ['मंज़ूरी बाकी', 'मंजूरी', ['मंज़ूरी']],
  ['A-101 plan - kitchen', 'A - 10', ['A-101']],
  ['Hob (600 mm) cut-out', '(600 [', ['(600']],
])('marks the words of "%s" that match "%s"', (text, searchText, expected) => {
  expect(listMatches(text, searchText)).toEqual(expected)
})

it('keeps the text whole', () => {
  const text = 'Slab  cast.\nCuring starts'

  expect(splitAtMatches(text, 'cast').reduce((joined, part) => joined + part.text, '')).toBe(text)
})

it('matches a text only if it has every word, in any order', () => {
  expect(matchesSearch('Baner Residence Kulkarni family', 'kulkarni  baner')).toBe(true)
  expect(matchesSearch('Baner Residence Kulkarni family', 'kulkarni aundh')).toBe(false)
})

it.each(["owner's", '6"', 'पांच', '4', 'wc'])('matches %s in text from another keyboard', (searchText) => {
  expect(matchesSearch('Owner’s room, 6” tile, ४ या पाँच, tap,wc', searchText)).toBe(true)
})
