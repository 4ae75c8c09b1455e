export const drawingsRoutes = []
