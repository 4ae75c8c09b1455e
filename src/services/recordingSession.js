import { importFile } from './localFiles'

export const MAX_RECORDING_SECONDS = 600

/**
 * Starts the microphone. `stop()` stores the audio and passes it to `onRecording`, or calls `onError`;
 * a repeated call returns the promise of the first.
 */
export async function startRecordingSession(adapters, { onRecording, onError, onSettled }) {
  const recorder = await adapters.audio.startRecording({ maxDurationSeconds: MAX_RECORDING_SECONDS })
  const startTime = Date.now()
  const getElapsedSeconds = () => Math.min((Date.now() - startTime) / 1000, MAX_RECORDING_SECONDS)
  let stopPromise = null

  async function storeRecording() {
    const durationSeconds = Math.max(1, Math.floor(getElapsedSeconds()))
    const { uri, fileName } = await recorder.stop()
    const localName = await importFile(adapters, uri, fileName)
    await onRecording({ id: adapters.device.createId(), localName, durationSeconds })
  }

  return {
    getElapsedSeconds,
    getLevel: () => (stopPromise ? 0 : recorder.getLevel()),
    stop: () => (stopPromise ??= storeRecording().catch(onError).finally(onSettled)),
  }
}
