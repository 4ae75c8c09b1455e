import { FORMAT_VERSION } from './operation'

export const OUTBOX_KEY_PREFIX = 'outbox:'

/** Returns the row's operation in an array, which is empty for invalid JSON. That row stays stored. */
function parseRow([key, json]) {
  try {
    return [JSON.parse(json).operation]
  } catch (error) {
    console.warn(`Skipped the outbox row ${key}.`, error)
    return []
  }
}

/** Stores one row per operation, so that no row grows with the outbox. */
export function createOutboxStorage(storage, memberId) {
  const keyPrefix = `${OUTBOX_KEY_PREFIX}${memberId}:`
  const getKey = (operation) => keyPrefix + operation.id

  return {
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix))
      const rows = keys.length > 0 ? await storage.multiGet(keys) : []
      return rows.flatMap(parseRow)
    },

    async write(operations) {
      const serialize = (operation) => JSON.stringify({ formatVersion: FORMAT_VERSION, operation })
      if (operations.length > 0)
        await storage.multiSet(operations.map((each) => [getKey(each), serialize(each)]))
    },

    async remove(operations) {
      if (operations.length > 0) await storage.multiRemove(operations.map(getKey))
    },
  }
}
