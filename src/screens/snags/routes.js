export const snagsRoutes = []
