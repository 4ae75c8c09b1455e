import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState } from 'react-native'

const LOCK_DELAY_MS = 60_000

/** Starts locked if `isEnabled`, and locks again after LOCK_DELAY_MS in the background. */
export function useLockState(isEnabled) {
  const [isLocked, setIsLocked] = useState(isEnabled)
  const [isActive, setIsActive] = useState(!['inactive', 'background'].includes(AppState.currentState))
  const backgroundedAtRef = useRef(null)
  if (isLocked && !isEnabled) setIsLocked(false)

  // Only `background` is timed, and not while locked: Face ID makes the app `inactive`, and Android's
  // passcode screen sends it to the background, so either would lock it again.
  const handleAppState = useEffectEvent((appState) => {
    setIsActive(appState === 'active')
    if (appState === 'background' && !isLocked) backgroundedAtRef.current ??= Date.now()
    if (appState !== 'active' || backgroundedAtRef.current === null) return

    const elapsedMs = Date.now() - backgroundedAtRef.current
    backgroundedAtRef.current = null
    // A negative duration means that the clock was set back.
    if (isEnabled && (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0)) setIsLocked(true)
  })

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleAppState(appState))
    return () => subscription.remove()
  }, [])

  return { isLocked, isActive, unlock: () => setIsLocked(false) }
}
