import {
  AudioModule,
  RecordingPresets,
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Platform } from 'react-native'

const { android, ios } = RecordingPresets.HIGH_QUALITY
// Mono AAC at 48 kbit/s is clear for speech, and ten minutes of it take 3.6 MB.
const RECORDER_OPTIONS = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  ...Platform.select({ android, ios }),
}
const SILENCE_DB = -50
const KEEP_AWAKE_TAG = 'voice-note'

const setRecordingAllowed = (allowsRecording) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true })

// Not set at each playback: on iOS, a mode without `allowsRecording` stops a recording in progress.
setRecordingAllowed(false)

function releaseRecorder(recorder) {
  recorder.release()
  return setRecordingAllowed(false)
}

export const audio = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  /** Returns `getLevel()`, from 0 to 1, and `stop()`, which resolves with the file's `{ uri, fileName }`. */
  async startRecording({ maxDurationSeconds }) {
    await setRecordingAllowed(true)
    // `useAudioRecorder` releases its recorder on unmount, before a closing form could finish the file.
    // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a module namespace.
    const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS)
    try {
      await recorder.prepareToRecordAsync()
    } catch (error) {
      await releaseRecorder(recorder)
      throw error
    }
    // Auto-lock would send the app to the background, which ends the recording.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG)
    recorder.record({ forDuration: maxDurationSeconds })

    return {
      getLevel: () => Math.max(0, 1 - (recorder.getStatus().metering ?? SILENCE_DB) / SILENCE_DB),

      async stop() {
        deactivateKeepAwake(KEEP_AWAKE_TAG)
        await recorder.stop()
        const { uri } = recorder
        await releaseRecorder(recorder)
        return { uri, fileName: 'voice-note.m4a' }
      },
    }
  },

  /** Plays the local file `uri`. Returns `stop()`, which must be called once, also after `onEnd` or `onError`. */
  async startPlayback(uri, { onProgress, onEnd, onError }) {
    // Deactivating iOS's audio session at the end of playback would also stop a recording in progress.
    const player = createAudioPlayer({ uri }, { updateInterval: 250, keepAudioSessionActive: true })
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) onError(new Error(status.error))
      else if (status.didJustFinish) onEnd()
      else onProgress(status.currentTime)
    })
    player.play()

    return {
      stop() {
        subscription.remove()
        player.pause()
        player.remove()
        // `remove` only unregisters the player. Its decoder would stay allocated until garbage collection.
        player.release()
      },
    }
  },
}
