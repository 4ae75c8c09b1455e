function applyToFields(record, { type, body, localValues, photo, upload, failure }) {
  const otherPhotos = () => record.photos.filter(({ id }) => id !== photo.id)
  switch (type) {
    case 'create':
      // The record exists if the server stored it and only the response was lost.
      return record ?? { ...localValues, ...body }
    case 'update':
      return { ...record, ...body }
    case 'addPhoto':
      return { ...record, photos: [...otherPhotos(), { ...photo, localName: upload.localName }] }
    case 'removePhoto':
      return { ...record, photos: otherPhotos() }
    default:
      // A refused action has changed nothing, so the record keeps the server's status.
      return failure ? record : { ...record, ...localValues }
  }
}

function describeSync(previousSync, operation) {
  const failedOperation = previousSync?.failedOperation ?? (operation.failure ? operation : null)
  return { isNew: previousSync?.isNew || operation.type === 'create', failedOperation }
}

/**
 * Returns the server's `records` as the user expects to see them: with `operations` applied in order.
 * A record with unsent work has `sync: { isNew, failedOperation }`; an unsent photo has `localName`.
 */
export function applyOperations(records, operations) {
  const recordById = new Map(records.map((record) => [record.id, record]))
  for (const operation of operations) {
    const record = recordById.get(operation.recordId)
    if (operation.type === 'delete' && !operation.failure) {
      recordById.delete(operation.recordId)
    } else if (record || operation.type === 'create') {
      const sync = describeSync(record?.sync, operation)
      recordById.set(operation.recordId, { ...applyToFields(record, operation), sync })
    }
  }
  return [...recordById.values()]
}
