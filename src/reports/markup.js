const ENTITY_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' }

class Markup {
  constructor(source) {
    this.source = source
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source
  if (Array.isArray(value)) return value.map(serializeValue).join('')
  if (value === null || value === undefined || value === false) return ''
  return String(value).replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character])
}

/**
 * The tag of every template. It escapes each value, except the result of another `markup` template.
 * An array is concatenated; null, undefined and false render nothing. `source` holds the resulting string.
 * It is not named `html`, because Prettier would then add whitespace that `pre-wrap` prints.
 */
export const markup = (strings, ...values) =>
  new Markup(strings.map((string, index) => string + serializeValue(values[index])).join(''))
