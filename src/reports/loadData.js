import { applyOperations } from '../services/outbox/applyOperations'

/** Resolves with an object that has the resolved value of each of `promiseByName`. */
async function resolveValues(promiseByName) {
  const resolveEntry = async ([name, promise]) => [name, await promise]
  return Object.fromEntries(await Promise.all(Object.entries(promiseByName).map(resolveEntry)))
}

/** Drops the visits that this phone has hidden or deleted, although the server has yet to learn of it. */
function omitLocallyHidden(visits, operations) {
  const visitOperations = operations.filter(({ resource }) => resource === 'visits')
  const shownVisits = applyOperations(visits, visitOperations).filter(({ showToClient }) => showToClient)
  const shownIds = new Set(shownVisits.map(({ id }) => id))
  return visits.filter(({ id }) => shownIds.has(id))
}

/**
 * Resolves with the data of the template `type`. The visit report and the snag list print `input`, which
 * the screen has from the cache and the outbox. Every other document prints the server's records.
 */
export function loadReportData({ api, outbox }, type, projectId, input) {
  const listAll = (name) => api.getAll(`/${name}`, { projectId })
  const { operations } = outbox.store.getState()

  const loaderByType = {
    visit: () => input,
    snagList: () => input,
    project: () => ({
      period: input.period,
      stages: listAll('stages'),
      visits: listAll('visits').then((visits) => omitLocallyHidden(visits, operations)),
      decisions: listAll('decisions'),
    }),
    feeStatement: () => ({
      fees: listAll('fees'),
      payments: listAll('payments'),
      summary: api.get('/fees/summary', { params: { query: { projectId } } }),
    }),
    receipt: () => ({ payment: api.get(`/payments/${input.id}`), fees: listAll('fees') }),
    drawingRegister: () => ({
      drawings: listAll('drawings'),
      revisions: listAll('revisions'),
      entries: listAll('register-entries'),
    }),
    extraWork: () => ({ item: api.get(`/extra-work/${input.id}`), decisions: listAll('decisions') }),
    contractorSheet: () => ({ specs: listAll('specs') }),
    approvalRecord: () => ({ decisions: listAll('decisions') }),
  }
  return resolveValues(loaderByType[type]())
}
