export const extraWorkRoutes = []
