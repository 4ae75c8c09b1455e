import { applyDraft, createDraft } from '../../src/utils/draftValues'

it('keeps a photo that the record has gained since the draft was stored', () => {
  const draft = createDraft({ photos: [{ id: 'new' }] }, { photos: [{ id: 'removed' }] }, [])

  const { photos } = applyDraft({ photos: [{ id: 'removed' }, { id: 'from-client' }] }, draft)

  expect(photos).toEqual([{ id: 'from-client' }, { id: 'new' }])
})

it('creates no draft for a change of context fields alone', () => {
  expect(createDraft({ date: '2027-01-09', note: '' }, { date: '2027-01-10', note: '' }, ['date'])).toBeNull()
})
