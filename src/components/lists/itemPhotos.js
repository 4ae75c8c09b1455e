/** Returns the photos that the studio may edit, and that an approval covers. */
export const selectStudioPhotos = (item) => item.photos.filter(({ uploadedBy }) => uploadedBy !== 'client')

export const selectClientPhotos = (item) => item.photos.filter(({ uploadedBy }) => uploadedBy === 'client')
