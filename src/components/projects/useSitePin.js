import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useAdapters } from '../../services/contexts'
import { resolveWithin } from '../../utils/async'

const FIX_TIMEOUT_MS = 20_000

/** Resolves with `{ status, fix }`, where `status` is `located`, `denied` or `unavailable`. */
async function requestFix(location) {
  try {
    if (!(await location.requestPermission())) return { status: 'denied' }
    const fix = await resolveWithin(location.getFix(), FIX_TIMEOUT_MS)
    return fix ? { status: 'located', fix } : { status: 'unavailable' }
  } catch (error) {
    console.warn('Could not read the location.', error)
    return { status: 'unavailable' }
  }
}

/**
 * Holds the pin that is being placed. It starts at `savedPin` or, without one, at the phone's location.
 * `status` is `idle`, `locating` or a result of `requestFix`; `focus` is where the map looks.
 */
export function useSitePin(savedPin) {
  const { location } = useAdapters()
  const [state, setState] = useState({
    pin: savedPin,
    focus: savedPin,
    status: savedPin ? 'idle' : 'locating',
  })
  const requestIdRef = useRef(0)

  async function moveToFix() {
    const requestId = ++requestIdRef.current
    const { status, fix } = await requestFix(location)
    if (requestId !== requestIdRef.current) return
    const pin = fix && { lat: fix.lat, lng: fix.lng }
    setState((previous) =>
      pin ? { pin, focus: pin, status, accuracyM: fix.accuracyM } : { ...previous, status },
    )
  }

  const locateIfUnpinned = useEffectEvent(() => !savedPin && moveToFix())
  useEffect(() => {
    locateIfUnpinned()
  }, [])

  function locatePhone() {
    setState((previous) => ({ ...previous, status: 'locating' }))
    return moveToFix()
  }

  /** A fix that arrives later must not move a pin that the user has placed or is dragging. */
  function cancelLocating() {
    requestIdRef.current += 1
    setState((previous) => ({ ...previous, status: 'idle' }))
  }

  function movePin(pin) {
    cancelLocating()
    setState((previous) => ({ ...previous, pin }))
  }

  return { ...state, locatePhone, cancelLocating, movePin }
}
