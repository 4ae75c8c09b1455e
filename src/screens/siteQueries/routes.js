export const siteQueriesRoutes = []
