import { suggestValues } from '../../src/utils/suggestions'

const SNAGS = ['ramesh', 'Patil Tiles', '', 'Ramesh'].map((assignee, index) => ({
  assignee,
  createdAt: `2027-01-0${index + 1}T10:00:00Z`,
}))

const suggestAssignees = (typedText) => suggestValues(SNAGS, 'assignee', typedText).map(({ value }) => value)

it('suggests each value once, in its newest spelling, newest first', () => {
  expect(suggestAssignees('')).toEqual(['Ramesh', 'Patil Tiles'])
})

it('keeps only the values that contain the typed text', () => {
  expect(suggestAssignees('til')).toEqual(['Patil Tiles'])
})

it('suggests every value again once the typed text is one of them', () => {
  expect(suggestAssignees('Ramesh')).toEqual(['Ramesh', 'Patil Tiles'])
})
