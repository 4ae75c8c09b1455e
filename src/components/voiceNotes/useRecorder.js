import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { useFeedback } from '../../hooks/useFeedback'
import { useSettingsPrompt } from '../../hooks/useSettingsPrompt'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { useAdapters } from '../../services/contexts'
import { MAX_RECORDING_SECONDS, startRecordingSession } from '../../services/recordingSession'

/**
 * Records until `stopRecording`, the time limit, the app's move to the background or the unmount. In each case
 * `onRecording` receives the stored `{ id, localName, durationSeconds }`. `session` is set while recording.
 */
export function useRecorder(onRecording) {
  const { t } = useTranslation()
  const adapters = useAdapters()
  const { showError, showToast } = useFeedback()
  const { checkFeature } = useUpgradePrompt()
  const offerSettings = useSettingsPrompt()
  const [session, setSession] = useState(null)
  const [isStarting, setIsStarting] = useState(false)
  const isMountedRef = useRef(false)

  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])

  useEffect(() => {
    if (!session) return
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && session.stop(),
    )
    const timer = setTimeout(() => {
      session.stop()
      showToast(t('voiceNotes.limitReached'))
    }, MAX_RECORDING_SECONDS * 1000)
    return () => {
      subscription.remove()
      clearTimeout(timer)
      session.stop()
    }
  }, [session, showToast, t])

  function reportFailure(error) {
    console.warn('Could not record audio.', error)
    showError({ code: 'recording_failed' })
  }

  async function openSession() {
    if (!(await adapters.audio.requestPermission())) {
      return offerSettings({
        title: t('voiceNotes.microphoneOffTitle'),
        message: t('voiceNotes.microphoneOff'),
      })
    }
    const newSession = await startRecordingSession(adapters, {
      onRecording,
      onError: reportFailure,
      onSettled: () => setSession(null),
    })
    if (isMountedRef.current) setSession(newSession)
    else await newSession.stop()
  }

  async function startRecording() {
    if (!checkFeature('voice_notes')) return
    setIsStarting(true)
    await openSession().catch(reportFailure)
    setIsStarting(false)
  }

  return { session, isStarting, startRecording, stopRecording: async () => session?.stop() }
}
