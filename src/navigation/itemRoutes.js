import { ROUTES } from './routeNames'

const ROUTE_BY_ITEM_TYPE = {
  visit: ROUTES.visit,
  stage: ROUTES.stage,
  drawing: ROUTES.drawing,
  spec: ROUTES.spec,
  snag: ROUTES.snag,
  query: ROUTES.query,
  extra_work: ROUTES.extraWork,
  fee: ROUTES.fee,
}

/** Returns the `[routeName, params]` that opens an item of Overview, search, the bell or an alert. */
export function getItemRoute({ itemType, itemId, projectId, drawingId }) {
  if (itemType === 'project') return [ROUTES.project, { projectId }]
  if (itemType === 'revision') return [ROUTES.drawing, { projectId, id: drawingId, revisionId: itemId }]
  return [ROUTE_BY_ITEM_TYPE[itemType], { projectId, id: itemId }]
}
