export const plansRoutes = []
