import Ajv from 'ajv'
import addFormats from 'ajv-formats'
import { randomUUID } from 'node:crypto'
import documentJson from '../../server/openapi.yaml'

/** Ajv needs `null` listed as a type; OpenAPI 3.0 marks it with `nullable`, also beside `allOf` and `enum`. */
function convertNullable(key, value) {
  if (!value?.nullable) return value
  const { nullable, ...schema } = value
  return { anyOf: [{ type: 'null' }, schema] }
}

const document = JSON.parse(documentJson, convertNullable)
const ajv = addFormats(
  new Ajv({ strict: false, logger: false, inlineRefs: false, code: { optimize: false } }),
)
ajv.addSchema(document, 'api')

const resolveSchema = (schema) =>
  schema.$ref ? document.components.schemas[schema.$ref.split('/').pop()] : schema

const PLACEHOLDER_BY_FORMAT = {
  uuid: randomUUID,
  date: () => '2027-01-10',
  'date-time': () => '2027-01-10T09:00:00Z',
  decimal: () => '0.00',
  email: () => 'someone@example.com',
  uri: () => 'https://example.com',
}

function buildValue(reference) {
  const schema = resolveSchema(reference)
  if (schema.anyOf?.[0].type === 'null') return null
  if (schema.allOf || schema.oneOf) return buildValue((schema.allOf ?? schema.oneOf)[0])
  if (schema.enum) return schema.enum.includes('') ? '' : schema.enum[0]
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([name, each]) => [name, buildValue(each)]),
    )
  }
  const placeholders = {
    array: [],
    boolean: false,
    integer: schema.minimum > 0 ? schema.minimum : 0,
    number: 0,
  }
  return placeholders[schema.type] ?? PLACEHOLDER_BY_FORMAT[schema.format]?.() ?? ''
}

/** Returns a valid body of the OpenAPI component `schemaName`, with `values` over its placeholders. */
export const buildRecord = (schemaName, values) => ({ ...buildValue({ $ref: schemaName }), ...values })

function assertValid(schema, value, description) {
  const validate = schema.$ref
    ? ajv.getSchema(`api${schema.$ref}`)
    : ajv.compile({ ...schema, components: document.components })
  if (!validate(value))
    throw new Error(`${description} violates openapi.yaml: ${ajv.errorsText(validate.errors)}`)
}

/** Returns the documented operation that `method` and `pathname` call. A literal path wins over a template. */
export function findOperation(method, pathname) {
  const matches = (template) => new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname)
  const template = document.paths[pathname] ? pathname : Object.keys(document.paths).find(matches)
  const operation = document.paths[template]?.[method.toLowerCase()]
  if (!operation) throw new Error(`${method} ${pathname} is not in openapi.yaml.`)

  const route = `${method} ${template}`
  const [status, response] = Object.entries(operation.responses)[0]
  const responseSchema = response.content?.['application/json']?.schema
  const requestSchema = operation.requestBody?.content['application/json']?.schema
  return {
    route,
    status: Number(status),
    buildResponse: () => responseSchema && buildValue(responseSchema),
    validateRequest: (body) =>
      requestSchema && assertValid(requestSchema, body ?? {}, `The request of ${route}`),
    validateResponse: (body) =>
      responseSchema && assertValid(responseSchema, body, `The response of ${route}`),
  }
}
