import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useAdapters, useMemberServices } from '../services/contexts'
import { DOWNLOADS_AREA, getDownloadName } from '../services/localFiles'

// Live updates announce the result; polling covers a dropped socket.
const POLL_INTERVAL_MS = 3000
const EXPORTS_DIRECTORY = 'exports'

const getExportsKey = (projectId) => ['exports', projectId]

/** Returns the query of the project's exports, newest first. */
export function useExports(projectId) {
  const { api } = useMemberServices()
  return useQuery({
    queryKey: getExportsKey(projectId),
    queryFn: () => api.getAll('/exports', { projectId }),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.[0]?.status === 'processing' && POLL_INTERVAL_MS,
  })
}

export function useStartExport(projectId) {
  const { api, queryClient } = useMemberServices()
  return useMutation({
    mutationFn: () => api.post('/exports', { body: { projectId } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: getExportsKey(projectId) }),
  })
}

/** Returns the mutation that downloads an export and resolves with its URI, with `fraction` as its progress. */
export function useDownloadExport() {
  const { api } = useMemberServices()
  const { files } = useAdapters()
  const [fraction, setFraction] = useState(0)

  const mutation = useMutation({
    async mutationFn({ id, fileName, downloadUrl }) {
      const localName = getDownloadName(`${EXPORTS_DIRECTORY}/${id}`, fileName)
      setFraction(0)
      if (!(await files.hasFile(localName))) {
        // An export can take gigabytes, so the phone keeps only the latest download.
        await files.deleteDirectory(`${DOWNLOADS_AREA}/${EXPORTS_DIRECTORY}`)
        await api.download(downloadUrl, { localName, onProgress: setFraction })
      }
      return files.getUri(localName)
    },
  })
  return { ...mutation, fraction }
}
