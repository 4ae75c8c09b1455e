export const bellRoutes = []
