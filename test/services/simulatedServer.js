const respond = (body, status = 200) => new Response(JSON.stringify(body), { status })
const refuse = (status, code, fieldErrors = {}) => respond({ code, message: code, fieldErrors }, status)

const RESPONSE_BY_FAULT = {
  serverError: () => refuse(500, 'server_error'),
  captivePortal: () => new Response('<html>Sign in to Wi-Fi</html>'),
  unauthorized: () => refuse(401, 'authentication_failed'),
  refusal: () => refuse(409, 'project_archived'),
  dateRefusal: () => refuse(400, 'invalid', { date: ['verified_date_fixed'] }),
}

/**
 * A server that keeps the API's promises to the outbox (idempotency keys, unique ids, PATCH by field) and
 * fails on request. `faults` holds one entry per coming request: a key of RESPONSE_BY_FAULT, `offline`,
 * `lostResponse` or null. `selectFault(request)` applies once `faults` is empty.
 */
export function createSimulatedServer() {
  const recordIdByKey = new Map()
  const server = {
    recordById: new Map(),
    photoById: new Map(),
    faults: [],
    selectFault: () => null,
    requestCount: 0,
    send,
  }

  function describeRecord(id) {
    if (server.photoById.has(id)) return server.photoById.get(id)
    if (!server.recordById.has(id)) return { id, isDeleted: true }
    return {
      ...server.recordById.get(id),
      photos: [...server.photoById.values()].filter(({ parentId }) => parentId === id),
    }
  }

  /** Returns the id of the written record, or the refusal. */
  function write(method, collection, id, body) {
    const table = collection === 'media' ? server.photoById : server.recordById
    if (method === 'POST') {
      if (table.has(body.id)) return refuse(409, 'id_in_use')
      if (body.parentId && !server.recordById.has(body.parentId)) return refuse(404, 'not_found')
      table.set(body.id, body)
      return body.id
    }
    if (!table.has(id)) return refuse(404, 'not_found')
    if (method === 'PATCH') table.set(id, { ...table.get(id), ...body })
    else table.delete(id)
    server.photoById.forEach(
      (photo) => server.recordById.has(photo.parentId) || server.photoById.delete(photo.id),
    )
    return id
  }

  async function send(request) {
    const [, collection, id] = new URL(request.url).pathname.split('/')
    const key = request.headers.get('Idempotency-Key')
    const fault = server.faults.length > 0 ? server.faults.shift() : server.selectFault(request)
    server.requestCount += 1
    if (fault === 'offline') throw new TypeError('Network request failed')
    if (collection === 'health') return respond({ status: 'ok' })
    const isReplayedRefusal = fault === 'refusal' && recordIdByKey.has(key)
    if (RESPONSE_BY_FAULT[fault] && !isReplayedRefusal) return RESPONSE_BY_FAULT[fault]()

    const result = recordIdByKey.get(key) ?? write(request.method, collection, id, request.body)
    if (result instanceof Response) return result
    recordIdByKey.set(key, result)
    if (fault === 'lostResponse') throw new TypeError('Network request failed')
    return respond(describeRecord(result))
  }

  return server
}
