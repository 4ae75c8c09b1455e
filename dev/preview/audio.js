const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: true })
const closeMicrophone = (stream) => stream.getTracks().forEach((track) => track.stop())

export const audio = {
  requestPermission: () =>
    openMicrophone()
      .then(closeMicrophone)
      .then(
        () => true,
        () => false,
      ),

  async startRecording() {
    const stream = await openMicrophone()
    const context = new AudioContext()
    const analyser = context.createAnalyser()
    const samples = new Float32Array(analyser.fftSize)
    context.createMediaStreamSource(stream).connect(analyser)
    const recorder = new MediaRecorder(stream)
    const recording = new Promise((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data)
    })
    recorder.start()

    return {
      getLevel() {
        analyser.getFloatTimeDomainData(samples)
        return Math.min(1, Math.max(0, ...samples))
      },

      async stop() {
        recorder.stop()
        closeMicrophone(stream)
        await context.close()
        return { uri: URL.createObjectURL(await recording), fileName: 'voice-note.webm' }
      },
    }
  },

  async startPlayback(uri, { onProgress, onEnd }) {
    const player = new Audio(uri)
    player.ontimeupdate = () => onProgress(player.currentTime)
    player.onended = onEnd
    await player.play()
    return { stop: () => player.pause() }
  },
}
