import { useEffect, useEffectEvent, useState } from 'react'
import { useFeedback } from '../../hooks/useFeedback'
import { TransientError } from '../../services/api/errors'
import { useAdapters, useMemberServices } from '../../services/contexts'
import { getDownloadName } from '../../services/localFiles'

/** Plays the stored file `localName`, or else downloads `audioUrl`, which needs the session. */
export function usePlayback({ id, localName, audioUrl }) {
  const { audio, files } = useAdapters()
  const { api } = useMemberServices()
  const { showError } = useFeedback()
  const [isPlaying, setIsPlaying] = useState(false)
  const [positionSeconds, setPositionSeconds] = useState(0)

  const getPlayableUri = useEffectEvent(async () => {
    if (localName) return files.getUri(localName)
    const downloadName = getDownloadName(id, 'voice-note.m4a')
    if (!(await files.hasFile(downloadName))) await api.download(audioUrl, { localName: downloadName })
    return files.getUri(downloadName)
  })

  useEffect(() => {
    if (!isPlaying) return
    let isCancelled = false
    function reportError(error) {
      setIsPlaying(false)
      showError(error instanceof TransientError ? error : { code: 'playback_failed' })
    }
    const listeners = {
      onProgress: setPositionSeconds,
      onEnd: () => setIsPlaying(false),
      onError: reportError,
    }
    const playerPromise = getPlayableUri()
      .then((uri) => (isCancelled ? null : audio.startPlayback(uri, listeners)))
      .catch(reportError)
    return () => {
      isCancelled = true
      playerPromise.then((player) => player?.stop())
    }
  }, [isPlaying, audio, showError])

  function togglePlayback() {
    setPositionSeconds(0)
    setIsPlaying(!isPlaying)
  }

  return { isPlaying, positionSeconds: isPlaying ? positionSeconds : 0, togglePlayback }
}
