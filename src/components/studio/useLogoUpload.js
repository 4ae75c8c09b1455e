import { useEffect, useState } from 'react'
import { useMe } from '../../queries/session'
import { useStudioActions } from '../../queries/studio'

const PROCESSING_TIMEOUT_MS = 30_000

/** `isUploading` lasts until the server's job has made the logo current. `hasTimedOut` means that it has not. */
export function useLogoUpload() {
  const { uploadLogo } = useStudioActions()
  const { logoUrl } = useMe().studio
  const [isSending, setIsSending] = useState(false)
  const [sentLogoId, setSentLogoId] = useState(null)
  const [timedOutLogoId, setTimedOutLogoId] = useState(null)
  if (sentLogoId && logoUrl?.includes(sentLogoId)) setSentLogoId(null)
  const isProcessing = sentLogoId !== null
  const hasTimedOut = isProcessing && timedOutLogoId === sentLogoId

  useEffect(() => {
    if (!isProcessing) return
    const timer = setTimeout(setTimedOutLogoId, PROCESSING_TIMEOUT_MS, sentLogoId)
    return () => clearTimeout(timer)
  }, [isProcessing, sentLogoId])

  async function startUpload(uri) {
    setSentLogoId(null)
    setIsSending(true)
    setSentLogoId(await uploadLogo(uri).finally(() => setIsSending(false)))
  }

  return {
    startUpload,
    resetUpload: () => setSentLogoId(null),
    isUploading: isSending || (isProcessing && !hasTimedOut),
    hasTimedOut,
  }
}
