import { useAdapters, useMemberServices } from '../services/contexts'
import { isVisitHide, planVisitUpdate } from '../services/outbox/visitChanges'
import { releaseWithFix } from '../services/visitLocation'
import { compareDates } from '../utils/dates'
import { useOutboxState, useRecord, useRecords } from './records'
import { useRecordWrites } from './recordWrites'
import { useMe } from './session'
import { useVoiceNoteWrites } from './voiceNotes'

/** @type {import('./records').Resource} */
export const visitResource = {
  name: 'visits',
  photoParentType: 'visit',
  isPaged: true,
  planUpdate: planVisitUpdate,
  getTitle: (visit) => visit.note,
  defaults: { verified: false, unverifiedReason: '', distanceM: null, voiceNotes: [] },
  compare: (first, second) =>
    compareDates(second.date, first.date) || Date.parse(second.createdAt) - Date.parse(first.createdAt),
}

export const useVisits = (projectId) => useRecords(visitResource, projectId)

export const useVisit = (projectId, id) => useRecord(visitResource, projectId, id)

export const useVisitWrites = () => useRecordWrites(visitResource)

/** Returns the function that stores a new visit with its photos and recordings, without waiting for the location. */
export function useCreateVisit() {
  const { outbox } = useMemberServices()
  const { location } = useAdapters()
  const { memberId } = useMe()
  const { createRecord } = useVisitWrites()
  const { planVoiceNotes } = useVoiceNoteWrites()

  return async ({ photos, recordings, ...values }) => {
    const childOperations = planVoiceNotes(values, recordings)
    await createRecord(
      { ...values, savedAt: new Date().toISOString() },
      { photos, childOperations, isHeld: true, localValues: { authorId: memberId } },
    )
    releaseWithFix({ location, outbox }, values.id)
  }
}

/** Returns whether the signed-in member is the author of `visit` or the owner. */
export function useIsVisitEditor(visit) {
  const { role, memberId } = useMe()
  return role === 'owner' || visit.authorId === memberId
}

/** Returns whether `visit` is hidden on this phone, while the server may still show it to the client. */
export const useIsHidingUnsent = (visit) =>
  useOutboxState(
    ({ operations }) =>
      !visit.showToClient && operations.some((each) => each.recordId === visit.id && isVisitHide(each)),
  )

/** Returns the note, or else the first transcript. */
export const getVisitSummary = (visit) =>
  visit.note || (visit.voiceNotes.find(({ transcript }) => transcript)?.transcript ?? '')
