export const createFakeAudio = () => ({
  requestPermission: jest.fn().mockResolvedValue(true),
  startRecording: jest.fn().mockResolvedValue({
    getLevel: () => 0.5,
    stop: async () => ({ uri: 'file:///cache/recording.m4a', fileName: 'voice-note.m4a' }),
  }),
  startPlayback: jest.fn().mockResolvedValue({ stop: jest.fn() }),
})
