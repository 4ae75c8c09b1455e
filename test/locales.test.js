import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { translations } from '../src/locales'
import englishFiles from '../src/locales/en'

const SOURCE_DIRECTORY = path.join(__dirname, '../src')
const SERVER_DIRECTORY = path.join(__dirname, '../server/plinth')
// The first argument of an API error, or the second of a field's.
const ERROR_CODE_PATTERN =
  /\b(?:(?:InvalidRequest|Forbidden|Conflict|PayloadTooLarge|Unavailable|DrawingFile)Error\(|InvalidFieldError\(\s*"\w+",)\s*"(\w+)"/g
const CLIENT_PAGE_CODES = ['item_not_sent']
// No input of a user causes these.
const MALFORMED_REQUEST_CODES = [
  'incomplete_pin',
  'invalid_choice',
  'invalid_idempotency_key',
  'not_a_photo',
  'parse_error',
]

function readSource(directory, extension) {
  const fileNames = readdirSync(directory, { recursive: true }).filter((name) => name.endsWith(extension))
  return fileNames.map((name) => readFileSync(path.join(directory, name), 'utf8')).join('\n')
}

const flatten = (object, prefix = '') =>
  Object.entries(object).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )

const english = Object.fromEntries(flatten(translations.en))
const hindi = Object.fromEntries(flatten(translations.hi))
const listPlaceholders = (text) => [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join()

it('has the same keys in English and Hindi', () => {
  expect(Object.keys(hindi).sort()).toEqual(Object.keys(english).sort())
})

it('has the same placeholders in each text and its translation', () => {
  const isMismatched = (key) => listPlaceholders(english[key]) !== listPlaceholders(hindi[key] ?? '')

  expect(Object.keys(english).filter(isMismatched)).toEqual([])
})

it('defines each key in one file only', () => {
  const keys = englishFiles.flatMap(({ errors = {}, ...sections }) => [
    ...Object.keys(sections),
    ...Object.keys(errors).map((code) => `errors.${code}`),
  ])

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([])
})

it('has a text for every key that the source names', () => {
  const source = readSource(SOURCE_DIRECTORY, '.js')
  const keyPattern = new RegExp(`'((?:${Object.keys(translations.en).join('|')})(?:\\.[\\w-]+)+)'`, 'g')
  const usedKeys = [...source.matchAll(keyPattern)].map(([, key]) => key)

  expect(usedKeys.filter((key) => !english[key] && !english[`${key}_other`])).toEqual([])
})

it('has a text for every error code that the server can give a user of the app', () => {
  const codes = [...readSource(SERVER_DIRECTORY, '.py').matchAll(ERROR_CODE_PATTERN)].map(([, code]) => code)

  const untranslatedCodes = new Set(codes.filter((code) => !english[`errors.${code}`]))

  expect(untranslatedCodes).toEqual(new Set([...CLIENT_PAGE_CODES, ...MALFORMED_REQUEST_CODES]))
})
