export const overviewRoutes = []
