import { useState } from 'react'
import { useIsOnline } from '../../queries/session'

/** Tracks whether an image failed to load. A failure is forgotten when the connection changes. */
export function useImageFailure() {
  const isOnline = useIsOnline()
  const [failure, setFailure] = useState(null)
  if (failure && failure.isOnline !== isOnline) setFailure(null)

  return {
    hasFailed: failure !== null,
    reportFailure: () => setFailure({ isOnline }),
    clearFailure: () => setFailure(null),
  }
}
