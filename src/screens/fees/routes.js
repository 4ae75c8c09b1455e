export const feesRoutes = []
