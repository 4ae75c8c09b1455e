import { checkContract } from './contractErrors'
import { findOperation } from './openapi'

/** What a route handler returns to answer with an error of the API's shape. */
export const buildRefusal = (status, code, fieldErrors = {}) =>
  new Response(JSON.stringify({ code, message: code, fieldErrors }), { status })

/**
 * An in-memory store behind the API's routes, without business rules. Requests and responses are checked
 * against openapi.yaml. `records` maps a collection's name to its records.
 */
export function createFakeApi(records = {}) {
  const handlerByRoute = {}
  const api = {
    records,
    requests: [],
    isOnline: true,
    /** Answers `route`, such as `GET /overview`, with `handler(request)`: a body, a Response or, to pass, undefined. */
    handle: (route, handler) => Object.assign(handlerByRoute, { [route]: handler }),
    listRequests: (route) => api.requests.filter((request) => request.route === route),
    send,
  }

  function storeUpload({ body }, placeholder) {
    const photo = { ...placeholder, id: body.id, side: body.side ?? 'general', status: 'ready' }
    const parent = Object.values(records)
      .flat()
      .find(({ id }) => id === body.parentId)
    parent?.photos?.push(photo)
    return photo
  }

  function answerFromStore(request, placeholder) {
    const { route, method, pathname, query, body } = request
    const [, name, id] = pathname.split('/')
    const collection = (records[name] ??= [])
    const record = collection.find((each) => each.id === id)
    const selectKnownFields = () =>
      Object.fromEntries(Object.entries(body ?? {}).filter(([field]) => field in placeholder))

    if (route === 'POST /media') return storeUpload(request, placeholder)
    if (method === 'GET' && placeholder?.results && !id) {
      return {
        ...placeholder,
        results: collection.filter((each) => !query.projectId || each.projectId === query.projectId),
      }
    }
    if (method === 'POST' && !id && placeholder?.id) {
      collection.push({ ...placeholder, ...selectKnownFields() })
      return collection.at(-1)
    }
    if (!route.includes('{id}')) return placeholder
    if (method === 'DELETE') {
      records[name] = collection.filter((each) => each !== record)
      return placeholder && { id, isDeleted: true }
    }
    if (!record) return buildRefusal(404, 'not_found')
    return placeholder && (method === 'PATCH' ? Object.assign(record, selectKnownFields()) : record)
  }

  async function send({ method, url, headers, body }) {
    if (!api.isOnline) throw new TypeError('Network request failed')
    const { pathname, searchParams } = new URL(url)
    const operation = checkContract(() => findOperation(method, pathname))
    checkContract(() => operation.validateRequest(body))
    const request = {
      route: operation.route,
      method,
      pathname,
      query: Object.fromEntries(searchParams),
      headers,
      body,
    }
    api.requests.push(request)

    const result =
      (await handlerByRoute[operation.route]?.(request)) ??
      answerFromStore(request, operation.buildResponse())
    if (result instanceof Response) return result
    checkContract(() => operation.validateResponse(result))
    return new Response(operation.status === 204 ? null : JSON.stringify(result), {
      status: operation.status,
    })
  }

  return api
}
