import { useEffect, useState } from 'react'

/**
 * Calls `services.restore` on mount, and returns whether it has resolved.
 * A rejection is thrown to the ErrorBoundary, whose Retry mounts the component again.
 */
export function useRestoration(services) {
  const [{ isRestored, error }, setState] = useState({ isRestored: false })

  useEffect(() => {
    services.restore().then(
      () => setState({ isRestored: true }),
      (restoreError) => setState({ isRestored: false, error: restoreError }),
    )
  }, [services])

  if (error) throw error
  return isRestored
}
