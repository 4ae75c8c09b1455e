export const photosRoutes = []
