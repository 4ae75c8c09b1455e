import { useMemo } from 'react'
import { useLocalUri } from '../../hooks/useLocalUri'
import { useMemberServices } from '../../services/contexts'

/** Returns expo-image's `source` for the stored file `localName`, or else for the server's `url`. */
export function useImageSource({ url, localName }) {
  const { api } = useMemberServices()
  const localUri = useLocalUri(localName)
  return useMemo(() => {
    if (localName) return localUri ? { uri: localUri } : null
    return url ? api.getImageSource(url) : null
  }, [api, url, localName, localUri])
}
