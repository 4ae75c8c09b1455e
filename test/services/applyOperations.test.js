import { applyOperations } from '../../src/services/outbox/applyOperations'

const record = { id: 'a', cost: '500.00', days: 1, photos: [{ id: 'first' }] }
const create = {
  type: 'create',
  recordId: 'a',
  body: { id: 'a', cost: '500.00' },
  localValues: { status: 'draft' },
}
const update = { type: 'update', recordId: 'a', body: { cost: '750.00' } }
const failure = { code: 'item_decided' }

it('shows an unsent record with its later edit', () => {
  expect(applyOperations([], [create, update])).toMatchObject([
    { cost: '750.00', status: 'draft', sync: { isNew: true } },
  ])
})

it('shows a record once when the server has it and only the response was lost', () => {
  expect(applyOperations([record], [create])).toMatchObject([{ id: 'a', days: 1 }])
})

it("keeps a teammate's refetched edit of another field", () => {
  expect(applyOperations([{ ...record, days: 3 }], [update])).toMatchObject([{ cost: '750.00', days: 3 }])
})

it('keeps an unsent photo after a refetch', () => {
  const addition = {
    type: 'addPhoto',
    recordId: 'a',
    photo: { id: 'second' },
    upload: { localName: 'unsent/1/photo.jpg' },
  }

  expect(applyOperations([record], [addition])[0].photos).toEqual([
    { id: 'first' },
    { id: 'second', localName: 'unsent/1/photo.jpg' },
  ])
})

it('hides a record whose deletion is unsent', () => {
  expect(applyOperations([record], [{ type: 'delete', recordId: 'a' }])).toEqual([])
})

it('shows a record again when its deletion is refused', () => {
  const deletion = { type: 'delete', recordId: 'a', failure }

  expect(applyOperations([record], [deletion])[0].sync.failedOperation).toBe(deletion)
})
