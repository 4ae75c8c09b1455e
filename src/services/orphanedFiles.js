import { DRAFTS_KEY_PREFIX } from '../store/drafts'
import { UNSENT_AREA } from './localFiles'
import { OUTBOX_KEY_PREFIX } from './outbox/storage'

const canReferenceFiles = (key) => key.startsWith(OUTBOX_KEY_PREFIX) || key.startsWith(DRAFTS_KEY_PREFIX)

/**
 * Deletes the unsent files that no member's outbox or drafts reference. It must finish before a session
 * starts, because an open form holds a file for a moment before its draft does.
 */
export async function deleteOrphanedFiles({ files, storage }) {
  const directories = (await files.listDirectory(UNSENT_AREA)).map((name) => `${UNSENT_AREA}/${name}`)
  if (directories.length === 0) return

  const keys = (await storage.getAllKeys()).filter(canReferenceFiles)
  const rows = keys.length > 0 ? await storage.multiGet(keys) : []
  // Searching the text finds a reference in any field of any format version.
  const isReferenced = (directory) => rows.some(([, json]) => json.includes(directory))
  const orphanedDirectories = directories.filter((directory) => !isReferenced(directory))
  await Promise.all(orphanedDirectories.map((directory) => files.deleteDirectory(directory)))
}
