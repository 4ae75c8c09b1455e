import { useEffect, useEffectEvent } from 'react'
import { useMemberServices } from '../../services/contexts'

/** Calls `onPhoto` with the photo that `usePhotoRecovery` stores under `draftKey` after process death. */
export function useRecoveredPhoto(draftKey, onPhoto) {
  const { drafts } = useMemberServices()
  const handlePhoto = useEffectEvent(onPhoto)

  useEffect(() => {
    const { takeAttachments, removeDraft } = drafts.getState()
    function takeRecoveredPhotos() {
      for (const { file } of takeAttachments(draftKey)) {
        removeDraft(draftKey)
        handlePhoto(file)
      }
    }
    takeRecoveredPhotos()
    return drafts.subscribe(takeRecoveredPhotos)
  }, [drafts, draftKey])
}
