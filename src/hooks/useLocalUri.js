import { useEffect, useState } from 'react'
import { useAdapters } from '../services/contexts'

/** Returns the current URI of the stored file `localName`, or undefined until it is known. */
export function useLocalUri(localName) {
  const { files } = useAdapters()
  const [resolved, setResolved] = useState(null)

  useEffect(() => {
    if (localName) files.getUri(localName).then((uri) => setResolved({ localName, uri }))
  }, [files, localName])

  return resolved?.localName === localName ? resolved?.uri : undefined
}
