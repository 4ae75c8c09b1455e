const { load } = require('js-yaml')

/** A Jest transformer that exports a YAML file as JSON text. Jest caches it, so a run parses the YAML once. */
module.exports = {
  process: (yamlText) => ({ code: `module.exports = ${JSON.stringify(JSON.stringify(load(yamlText)))}` }),
}
