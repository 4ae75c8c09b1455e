import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useAdapters, useAppServices, useMemberServices } from '../services/contexts'
import { getDownloadStateKey, hasStoredPages, startDrawingDownloads } from '../services/drawingDownloads'
import { dependsOn } from '../services/outbox/operation'
import { useApprovableRecord, useApprovableRecords } from './approvableRecords'
import { useOutboxState } from './records'
import { useRecordWrites } from './recordWrites'

/** Returns whether the server refused the upload of `revision`, which is then only on this phone. */
export const isRefusedUpload = ({ sync }) => Boolean(sync?.isNew && sync.failedOperation)

const isQueued = ({ sync }) => Boolean(sync?.isNew && !sync.failedOperation)

/** A queued upload will become the newest revision, whatever the phone's clock says. A refused one will not. */
const compareNewestFirst = (first, second) =>
  isQueued(second) - isQueued(first) || Date.parse(second.createdAt) - Date.parse(first.createdAt)

/** @type {import('./records').Resource} */
export const revisionResource = {
  name: 'revisions',
  photoParentType: 'revision',
  getTitle: (revision) => revision.fileName,
  defaults: { label: '', approvalStatus: 'draft', processingStatus: 'processing', pages: [] },
  compare: compareNewestFirst,
}

/** Returns a project's revisions, newest first. */
export const useRevisions = (projectId) => useApprovableRecords(revisionResource, projectId)

export const useRevision = (projectId, id) => useApprovableRecord(revisionResource, projectId, id)

export function useDrawingRevisions(projectId, drawingId) {
  const query = useRevisions(projectId)
  return { ...query, data: query.data?.filter((revision) => revision.drawingId === drawingId) }
}

export function useRevisionWrites() {
  const { outbox } = useMemberServices()
  const { planRecord, updateRecord, deleteRecord } = useRecordWrites(revisionResource)

  /** Plans the upload of the stored `file` and the creation of its revision, as one operation. */
  const planRevision = ({ projectId, drawingId, file, note }) =>
    planRecord(
      { drawingId, mediaId: file.id, note: note.trim() },
      {
        localValues: { projectId, fileName: file.name, byteCount: file.byteCount },
        parentIds: [drawingId],
        upload: {
          path: '/media',
          fields: { id: file.id, parentType: 'drawing', parentId: drawingId },
          localName: file.localName,
        },
      },
    )

  const uploadRevision = (values) => outbox.commit(() => ({ added: planRevision(values) }))

  return { planRevision, uploadRevision, updateRecord, deleteRecord }
}

/**
 * Returns the `localName` of an unsent revision's file, the `fraction` of it that has been sent, and the
 * `failure` that stops it: its own, or that of its drawing or project.
 */
export const useRevisionUpload = (revision) =>
  useOutboxState(({ operations, progress }) => {
    const operation = operations.find(({ type, recordId }) => type === 'create' && recordId === revision.id)
    if (!operation) return {}
    const currentFraction = progress?.operationId === operation.id ? progress.fraction : 0
    return {
      localName: operation.upload.localName,
      fraction: operation.isUploaded ? 1 : currentFraction,
      failure: operations.find((each) => each.failure && dependsOn(operation, each))?.failure,
    }
  })

/** Returns whether the pages of `revision` are stored on this phone, or undefined until that is known. */
export function useHasStoredPages(revision) {
  const { files } = useAdapters()
  const { data } = useQuery({
    queryKey: getDownloadStateKey(revision),
    queryFn: () => hasStoredPages(files, revision),
    enabled: Boolean(revision.isOnSite),
    meta: { isTemporary: true },
  })
  return revision.isOnSite ? data : false
}

/** Keeps the pages of released drawings on the phone, so that they open on a site without signal. */
export function useDrawingDownloads() {
  const { adapters, connection } = useAppServices()
  const { api, queryClient } = useMemberServices()
  useEffect(
    () => startDrawingDownloads({ api, queryClient, connection, files: adapters.files }),
    [api, queryClient, connection, adapters],
  )
}
