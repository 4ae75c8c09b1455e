export const teamRoutes = []
