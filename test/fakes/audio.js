export const createFakeAudio = () => ({})
