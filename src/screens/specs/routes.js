export const specsRoutes = []
