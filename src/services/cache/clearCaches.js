import { DOWNLOADS_AREA } from '../localFiles'
import { removePersistedCache } from './persistence'

/** Removes everything that was fetched from the server. Unsent work is not touched. */
export const clearCaches = ({ storage, files, photos }) =>
  Promise.all([
    removePersistedCache(storage),
    photos.clearImageCache(),
    files.deleteDirectory(DOWNLOADS_AREA),
  ])
