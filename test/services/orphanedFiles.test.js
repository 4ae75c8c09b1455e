import { deleteOrphanedFiles } from '../../src/services/orphanedFiles'
import { createOutboxStorage } from '../../src/services/outbox/storage'
import { createDraftStore } from '../../src/store/drafts'
import { createFakeFiles } from '../fakes/files'
import { createFakeStorage } from '../fakes/storage'

const photo = { id: 'photo-1', localName: 'unsent/file-1/photo.jpg' }
let files, storage

beforeEach(() => {
  files = createFakeFiles()
  storage = createFakeStorage()
  files.contentByName.set(photo.localName, 'slab photo')
})

it('deletes an unsent file that nothing references, and no download', async () => {
  files.contentByName.set('downloads/revision-1/plan.pdf', 'plan')

  await deleteOrphanedFiles({ files, storage })

  expect([...files.contentByName.keys()]).toEqual(['downloads/revision-1/plan.pdf'])
})

it.each([
  [
    'outbox',
    () => createOutboxStorage(storage, 'other-member').write([{ id: 'operation-1', upload: photo }]),
  ],
  [
    'draft',
    () =>
      createDraftStore(storage, 'other-member')
        .getState()
        .saveDraft('visit', { recordings: [photo] }),
  ],
  [
    'draft attachments',
    () =>
      createDraftStore(storage, 'other-member')
        .getState()
        .addAttachment({ key: 'visit', contextValues: {} }, 'photos', photo),
  ],
])('keeps a file in the %s of a member who is signed out', async (_, storeReference) => {
  await storeReference()

  await deleteOrphanedFiles({ files, storage })

  expect(await files.hasFile(photo.localName)).toBe(true)
})

it('deletes nothing when the storage cannot be read', async () => {
  storage.getAllKeys = () => Promise.reject(new Error('The database is locked.'))

  await expect(deleteOrphanedFiles({ files, storage })).rejects.toThrow('The database is locked.')

  expect(await files.hasFile(photo.localName)).toBe(true)
})
