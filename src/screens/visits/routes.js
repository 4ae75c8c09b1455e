export const visitsRoutes = []
