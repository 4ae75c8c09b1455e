const MAX_SUGGESTION_COUNT = 8

const normalizeText = (text) => text.trim().toLowerCase()

/** Returns the earlier values of `fieldName` that contain `typedText`, newest first, as chip options. */
export function suggestValues(records, fieldName, typedText) {
  const newestRecords = [...records].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  )
  const valueByKey = new Map()
  for (const { [fieldName]: value } of newestRecords) {
    const key = normalizeText(value)
    if (key && !valueByKey.has(key)) valueByKey.set(key, value)
  }
  // A complete value was probably chosen from the chips, so the others stay on offer.
  const searchText = valueByKey.has(normalizeText(typedText)) ? '' : normalizeText(typedText)
  return [...valueByKey]
    .filter(([key]) => key.includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, value]) => ({ value, label: value }))
}
