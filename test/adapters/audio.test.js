import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { audio } from '../../src/adapters/audio'

jest.mock('expo-audio', () => ({
  AudioModule: {
    AudioRecorder: class {
      prepareToRecordAsync() {
        return Promise.reject(new Error('The microphone is in use.'))
      }
      release() {}
    },
  },
  RecordingPresets: { HIGH_QUALITY: {} },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}))

it('releases the native player when playback stops', async () => {
  const player = {
    addListener: () => ({ remove() {} }),
    play() {},
    pause() {},
    remove() {},
    release: jest.fn(),
  }
  createAudioPlayer.mockReturnValue(player)
  const playback = await audio.startPlayback('file:///voice-note.m4a', {})

  playback.stop()

  expect(player.release).toHaveBeenCalledTimes(1)
})

it('leaves recording mode when the recorder cannot be prepared', async () => {
  await expect(audio.startRecording({ maxDurationSeconds: 600 })).rejects.toThrow('in use')

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }))
})
