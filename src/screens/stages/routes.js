export const stagesRoutes = []
