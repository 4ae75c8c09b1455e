// The rows below are format version 1 as phones store it. Never edit them: add a migration, and new rows.

import { createDraftStore } from '../../src/store/drafts'
import { applyDraft } from '../../src/utils/draftValues'
import { createFakeStorage } from '../fakes/storage'
import { createOutboxHarness, installFakeTimers } from './outboxHarness'

const OUTBOX_ROWS = {
  'outbox:member:operation-2': `{"formatVersion":1,"operation":{
    "id":"operation-2","sequence":2,"createdAt":"2027-01-10T06:30:00.000Z","type":"addPhoto",
    "resource":"visits","projectId":"project-1","recordId":"visit-1","title":"Slab",
    "photo":{"id":"photo-1","side":"general"},
    "upload":{"path":"/media","localName":"unsent/file-1/photo.jpg",
      "fields":{"id":"photo-1","side":"general","parentType":"visit","parentId":"visit-1"}}}}`,
  'outbox:member:operation-1': `{"formatVersion":1,"operation":{
    "id":"operation-1","sequence":1,"createdAt":"2027-01-10T06:30:00.000Z","type":"create",
    "resource":"visits","projectId":"project-1","recordId":"visit-1","title":"Slab","isHeld":true,
    "body":{"id":"visit-1","projectId":"project-1","date":"2027-01-10","note":"Slab"},
    "localValues":{"photos":[],"verified":false}}}`,
  'outbox:member:operation-3': `{"formatVersion":1,"operation":{
    "id":"operation-3","sequence":3,"createdAt":"2027-01-10T06:35:00.000Z","type":"update",
    "resource":"visits","projectId":"project-1","recordId":"visit-1","title":"Slab cast",
    "body":{"note":"Slab cast"},"failure":{"code":"project_archived","fieldErrors":{}}}}`,
}

const DRAFTS_ROW = `{"version":1,"state":{
  "draftByKey":{"new-visit:draft-1":{"projectId":"project-1","date":"2027-01-10","note":"Lintel cracked",
    "photoChanges":{"addedPhotos":[{"id":"photo-1","side":"general","localName":"unsent/file-1/photo.jpg"}],
      "removedPhotoIds":[]}}},
  "attachmentsByKey":{"new-visit:draft-1":[{"fieldName":"photos",
    "file":{"id":"photo-2","side":"general","localName":"unsent/file-2/photo.jpg"}}]},
  "pendingPick":null}}`

describe('an outbox of format version 1', () => {
  let harness

  beforeEach(async () => {
    installFakeTimers()
    harness = await createOutboxHarness()
    await harness.phone.storage.multiSet(Object.entries(OUTBOX_ROWS))
    harness.phone.files.contentByName.set('unsent/file-1/photo.jpg', 'slab photo')
    await harness.restart()
    await harness.advanceTime()
  })

  afterEach(() => jest.useRealTimers())

  it('sends its visit and photo', () => {
    expect(harness.server.recordById.get('visit-1')).toMatchObject({ date: '2027-01-10', note: 'Slab' })
    expect(harness.server.photoById.get('photo-1')).toMatchObject({ parentId: 'visit-1', file: 'slab photo' })
  })

  it('keeps its refused edit', () => {
    expect(harness.listOperations()).toMatchObject([
      { body: { note: 'Slab cast' }, failure: { code: 'project_archived' } },
    ])
  })
})

describe('drafts of format version 1', () => {
  let drafts

  beforeEach(async () => {
    const storage = createFakeStorage()
    storage.rows.set('drafts:member', DRAFTS_ROW)
    drafts = createDraftStore(storage, 'member')
    await drafts.persist.rehydrate()
  })

  it('restore the values of a form', () => {
    const values = applyDraft({ note: '', photos: [] }, drafts.getState().draftByKey['new-visit:draft-1'])

    expect(values).toEqual({
      projectId: 'project-1',
      date: '2027-01-10',
      note: 'Lintel cracked',
      photos: [{ id: 'photo-1', side: 'general', localName: 'unsent/file-1/photo.jpg' }],
    })
  })

  it('are removed once the outbox holds their files', async () => {
    const { operation } = JSON.parse(OUTBOX_ROWS['outbox:member:operation-2'])

    await drafts.getState().removeSavedDrafts([operation])

    expect(drafts.getState().draftByKey).toEqual({})
  })

  it('restore a photo that its form has yet to take', () => {
    expect(drafts.getState().takeAttachments('new-visit:draft-1')).toMatchObject([
      { fieldName: 'photos', file: { localName: 'unsent/file-2/photo.jpg' } },
    ])
  })
})
