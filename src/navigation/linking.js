import { ROUTES } from './routeNames'

const TAB_NAMES = [ROUTES.overview, ROUTES.projects, ROUTES.insights, ROUTES.studio]

const mapToPaths = (names) => Object.fromEntries(names.map((name) => [name, name]))

/** Maps `plinth://<route name>?<params>` to a member's screen, on top of the main tabs. */
export const createLinking = (routes) => ({
  prefixes: ['plinth://'],
  config: {
    initialRouteName: ROUTES.tabs,
    screens: {
      [ROUTES.tabs]: { screens: mapToPaths(TAB_NAMES) },
      ...mapToPaths(routes.filter(({ hasDeepLink = true }) => hasDeepLink).map(({ name }) => name)),
    },
  },
})
