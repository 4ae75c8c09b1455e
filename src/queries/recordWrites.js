import { useEffect, useState } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useAdapters, useMemberServices } from '../services/contexts'
import { planAction, planCreate, planDelete, planUpdate } from '../services/outbox/changes'
import { truncateText } from '../utils/text'
import { useMe } from './session'

const MAX_TITLE_LENGTH = 80

const describeTarget = (resource, record) => ({
  resource: resource.name,
  projectId: record.projectId ?? record.id,
  recordId: record.id,
  title: truncateText(resource.getTitle(record).trim().replace(/\s+/g, ' '), MAX_TITLE_LENGTH),
  photoParentType: resource.photoParentType,
})

/**
 * Returns the writes that go through the outbox. Each resolves once it is stored on the phone.
 * @param {import('./records').Resource} resource
 */
export function useRecordWrites(resource) {
  const { outbox } = useMemberServices()
  const { device } = useAdapters()
  const { user } = useMe()

  /** Returns the operations that create a record. `options` is as for `createRecord`. */
  function planRecord(values, { localValues, ...options } = {}) {
    const body = { id: device.createId(), ...values }
    const shownValues = {
      ...(resource.photoParentType && { photos: [] }),
      ...resource.defaults,
      ...localValues,
      ...body,
      createdAt: new Date().toISOString(),
      createdByName: user.name,
    }
    const target = describeTarget(resource, shownValues)
    return planCreate(target, { body, localValues: shownValues, ...options }).added
  }

  return {
    planRecord,

    /** `options` may hold `photos`, `childOperations` and the optional fields of an Operation. */
    createRecord: (values, options) => outbox.commit(() => ({ added: planRecord(values, options) })),

    /** `changes` holds only the changed fields. `options` is `{ addedPhotos, removedPhotoIds, childOperations }`. */
    updateRecord(record, changes, options) {
      const target = describeTarget(resource, { ...record, ...changes })
      const planChanges = resource.planUpdate ?? planUpdate
      return outbox.commit((operations) => planChanges(operations, target, { changes, ...options }))
    },

    /** Queues `POST /<resource>/<id>/<action>`. `options` may hold its `body` and `localValues`. */
    queueAction: (record, action, options) =>
      outbox.commit((operations) =>
        planAction(operations, describeTarget(resource, record), { action, ...options }),
      ),

    deleteRecord: (record) =>
      outbox.commit((operations) => planDelete(operations, describeTarget(resource, record))),
  }
}

/**
 * Returns the mutation of an action that needs a connection: `mutate({ record, action, body })`.
 * The cache is refreshed after a refusal too, because that usually means the record has changed.
 */
export function useServerAction(resource) {
  const { api, recordCache } = useMemberServices()
  return useMutation({
    mutationFn: ({ record, action, body }) => api.post(`/${resource.name}/${record.id}/${action}`, { body }),
    onSuccess: (record) => recordCache.writeRecord(resource.name, record),
    onSettled: (response, error, { record }) =>
      recordCache.invalidateChange({ resource: resource.name, projectId: record.projectId ?? record.id }),
  })
}

/** Returns the id of the last record that was created on this device while the component was mounted. */
export function useLastCreatedId() {
  const { outbox } = useMemberServices()
  const [createdId, setCreatedId] = useState(null)

  // A subscription also sees an operation that is sent before the next render.
  useEffect(
    () =>
      outbox.store.subscribe(({ operations }, previousState) => {
        if (operations.length <= previousState.operations.length) return
        const knownIds = new Set(previousState.operations.map(({ recordId }) => recordId))
        const creation = operations.find(({ type, recordId }) => type === 'create' && !knownIds.has(recordId))
        if (creation) setCreatedId(creation.recordId)
      }),
    [outbox],
  )
  return createdId
}
