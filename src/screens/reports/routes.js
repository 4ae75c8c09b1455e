export const reportsRoutes = []
