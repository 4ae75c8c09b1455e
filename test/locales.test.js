import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { translations } from '../src/locales'
import englishFiles from '../src/locales/en'

const SOURCE_DIRECTORY = path.join(__dirname, '../src')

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
  const fileNames = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((name) => name.endsWith('.js'))
  const source = fileNames.map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8')).join('\n')
  const keyPattern = new RegExp(`'((?:${Object.keys(translations.en).join('|')})(?:\\.[\\w-]+)+)'`, 'g')
  const usedKeys = [...source.matchAll(keyPattern)].map(([, key]) => key)

  expect(usedKeys.filter((key) => !english[key] && !english[`${key}_other`])).toEqual([])
})
