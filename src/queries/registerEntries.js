import { useRecords } from './records'

/** @type {import('./records').Resource} */
const registerEntryResource = {
  name: 'register-entries',
  getTitle: (entry) => entry.recipient,
}

/** Returns who was issued which revision in a project, latest issue first. */
export const useRegisterEntries = (projectId) => useRecords(registerEntryResource, projectId)
