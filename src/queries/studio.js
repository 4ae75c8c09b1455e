import { useCallback } from 'react'
import { useAppServices, useMemberServices } from '../services/contexts'
import { deleteLocalFile, importFile } from '../services/localFiles'
import { useMe } from './session'

/** Returns the function that refetches `GET /me`. */
export function useStudioRefresh() {
  const { queryClient } = useMemberServices()
  return useCallback(() => queryClient.invalidateQueries({ queryKey: ['studio'] }), [queryClient])
}

/** Returns the owner's changes to the studio. Each needs a connection. */
export function useStudioActions() {
  const { session, adapters } = useAppServices()
  const { api } = useMemberServices()
  const studioId = useMe().studio.id
  const refreshStudio = useStudioRefresh()

  /** Returns the media id. The file is sent unchanged, because `resizePhoto` writes a JPEG, which has no transparency. */
  async function uploadLogo(uri) {
    const localName = await importFile(adapters, uri, uri.split('/').pop())
    const fields = { id: adapters.device.createId(), parentType: 'studio', parentId: studioId }
    try {
      await api.upload('/media', { localName, fields })
    } finally {
      await deleteLocalFile(adapters.files, localName)
    }
    await refreshStudio()
    return fields.id
  }

  return {
    updateStudio: (changes) => api.patch('/studio', { body: changes }).then(session.updateMe),
    uploadLogo,
    removeLogo: () => api.delete('/studio/logo').then(session.updateMe),
  }
}
