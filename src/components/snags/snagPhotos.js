export const selectBeforePhotos = (snag) => snag.photos.filter(({ side }) => side !== 'after')

export const selectAfterPhotos = (snag) => snag.photos.filter(({ side }) => side === 'after')

export const hasAfterPhoto = (snag) => selectAfterPhotos(snag).some(({ status }) => status !== 'failed')
