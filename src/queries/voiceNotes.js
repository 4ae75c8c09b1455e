import { useQuery } from '@tanstack/react-query'
import { ApiError } from '../services/api/errors'
import { useAdapters, useMemberServices } from '../services/contexts'
import { applyOperations } from '../services/outbox/applyOperations'
import { planAction, planCreate, planDelete } from '../services/outbox/changes'
import { useOutboxState } from './records'

/**
 * Audio that is stored on the phone and belongs to no visit yet.
 * @typedef {{id: string, projectId: string, localName: string, durationSeconds: number}} Recording
 */

const RESOURCE_NAME = 'voice-notes'
const POLL_INTERVAL_MS = 2000

const describeTarget = (visit, id) => ({
  resource: RESOURCE_NAME,
  projectId: visit.projectId,
  recordId: id,
  parentIds: [visit.id],
  title: '',
})

/** Returns the voice notes of `visit` with unsent work applied. An unsent one has `localName`. */
export function useVoiceNotes(visit) {
  const operations = useOutboxState((state) =>
    state.operations.filter(
      ({ resource, parentIds }) => resource === RESOURCE_NAME && parentIds[0] === visit.id,
    ),
  )
  return applyOperations(visit.voiceNotes, operations)
}

/** Returns the writes of a visit's voice notes. All go through the outbox. */
export function useVoiceNoteWrites() {
  const { outbox } = useMemberServices()
  const { device } = useAdapters()

  function planAttachment(visit, { id: recordingId, projectId, localName, durationSeconds }) {
    // The same id attaches what the form has posted, which the server allows within one project only.
    const id = projectId === visit.projectId ? recordingId : device.createId()
    const fields = { id, projectId: visit.projectId, visitId: visit.id }
    return planCreate(describeTarget(visit, id), {
      upload: { path: '/transcribe', fields, localName },
      localValues: { ...fields, localName, durationSeconds, status: 'processing', transcript: '' },
    })
  }

  return {
    /**
     * Returns the `childOperations` that attach `recordings` to `visit`.
     * @param {Recording[]} recordings
     */
    planVoiceNotes: (visit, recordings) => recordings.flatMap((each) => planAttachment(visit, each).added),

    retryVoiceNote: (visit, { id }) =>
      outbox.commit((operations) =>
        planAction(operations, describeTarget(visit, id), {
          action: 'retry',
          localValues: { status: 'processing' },
        }),
      ),

    deleteVoiceNote: (visit, { id }) =>
      outbox.commit((operations) => planDelete(operations, describeTarget(visit, id))),
  }
}

/**
 * Posts `recording` without a visit, unless the server has it, and polls until it is transcribed.
 * @param {Recording} recording
 */
export function useTranscription({ id, projectId, localName }) {
  const { api } = useMemberServices()
  const path = `/${RESOURCE_NAME}/${id}`
  const postRecording = () => api.upload('/transcribe', { localName, fields: { id, projectId } })

  const { data, error, refetch } = useQuery({
    queryKey: ['transcription', id],
    meta: { isTemporary: true },
    gcTime: 0,
    queryFn: () =>
      api.get(path).catch((cause) => (cause.status === 404 ? postRecording() : Promise.reject(cause))),
    refetchInterval({ state }) {
      const isSettled = state.error instanceof ApiError || (state.data && state.data.status !== 'processing')
      return isSettled ? false : POLL_INTERVAL_MS
    },
  })

  async function retryTranscription() {
    if (data) await api.post(`${path}/retry`)
    await refetch()
  }

  return {
    transcript: data?.status === 'ready' ? data.transcript : null,
    failureCode: error instanceof ApiError ? error.code : data?.failureCode,
    retryTranscription,
    // The server purges a voice note without a visit after a day, so a failure here needs no retry.
    deleteFromServer: () => api.delete(path).catch(() => null),
  }
}
